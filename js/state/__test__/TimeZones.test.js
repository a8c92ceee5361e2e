import {launchPhone, pass} from '../../../test/fakes/Phone';
import {aProduct} from '../../../test/fakes/Records';
import {setZone} from '../../../test/fakes/Zone';
import {selectCards} from '../Selectors';

const MINUTE = 60_000;
const productId = 'product';

async function openedAt(zone, at, fields) {
  const phone = await launchPhone({zone, at, data: {products: [aProduct(fields)]}});
  await phone.actions.openPair({productId, source: 'sealedBox'});
  return phone;
}
const cardOn = (phone) => selectCards(phone.state())[0];
const pairOn = (phone) => phone.disk.data().pairs[0];
const daysWorn = (phone) => phone.disk.data().wear.map((entry) => entry.wornOn);

test('a late-evening log in New York belongs to that evening', async () => {
  const phone = await openedAt('America/New_York', '2027-01-31T23:30');
  expect(new Date().toISOString()).toBe('2027-02-01T04:30:00.000Z');
  await phone.actions.wearToday({productId});
  expect([daysWorn(phone), pairOn(phone).discardBy, cardOn(phone).daysLeft]).toEqual([
    ['2027-01-31'],
    '2027-03-02',
    30,
  ]);
});

test('the night that Santiago skips midnight counts as one day', async () => {
  const phone = await openedAt('America/Santiago', '2026-09-05T23:59');
  await pass(MINUTE);
  expect([new Date().getHours(), phone.state().today, cardOn(phone).daysLeft]).toEqual([1, '2026-09-06', 29]);
  await phone.resume('2026-09-07T00:00');
  expect([cardOn(phone).daysLeft, pairOn(phone).discardBy]).toEqual([28, '2026-10-05']);
});

test("a daily lasts through Santiago's repeated hour", async () => {
  const phone = await openedAt('America/Santiago', '2026-04-04T23:59-03:00', {cycle: 'daily'});
  await pass(MINUTE);
  expect([new Date().getHours(), cardOn(phone).standing]).toEqual([23, 'soon']);
  await pass(60 * MINUTE);
  expect(cardOn(phone).standing).toBe('expired');
});

test.each([
  ['monthly', '2027-02-10'],
  ['daily', '2027-01-11'],
])('after a flight from Tokyo to Los Angeles, a %s pair keeps its date and today can be logged', async (cycle, end) => {
  const phone = await openedAt('Asia/Tokyo', '2027-01-11T00:30', {cycle});
  await phone.actions.wearToday({productId});
  setZone('America/Los_Angeles');
  await phone.resume(Date.now() + 600 * MINUTE);
  await phone.actions.wearToday({productId});
  expect(daysWorn(phone)).toEqual(['2027-01-11', '2027-01-10']);
  expect(phone.disk.data().pairs).toMatchObject([{openedAt: '2027-01-11', discardBy: end, status: 'active'}]);
});

test('a new zone is noticed while the app stays open, and can take back an expiry', async () => {
  const phone = await openedAt('Asia/Tokyo', '2027-01-10T23:59', {cycle: 'daily'});
  await pass(MINUTE);
  expect(pairOn(phone).status).toBe('expired');
  setZone('America/Los_Angeles');
  await pass(MINUTE);
  expect([phone.state().today, pairOn(phone).status]).toEqual(['2027-01-10', 'active']);
});

test.each([
  ['monthly', '2028-01-30', '2028-02-29'],
  ['monthly', '2028-02-29', '2028-03-30'],
  ['yearly', '2027-03-01', '2028-02-29'],
  ['yearly', '2028-02-29', '2029-02-28'],
])('a %s pair opened on %s is good through %s', async (cycle, day, end) => {
  const phone = await openedAt('Pacific/Auckland', `${day}T07:00`, {cycle});
  await phone.resume(`${end}T23:59`);
  expect([pairOn(phone).discardBy, cardOn(phone).daysLeft]).toEqual([end, 0]);
});

test.each([
  ['working', 'expired'],
  ['full', 'active'],
])('at midnight with the app open and a %s disk, a pair shows as expired', async (disk, storedStatus) => {
  const phone = await openedAt('Europe/Berlin', '2027-01-10T23:59:45', {cycle: 'daily'});
  await pass(14_999);
  expect(cardOn(phone).standing).toBe('soon');
  if (disk === 'full') {
    phone.disk.failWrites();
  }
  await pass(1);
  expect([cardOn(phone).standing, pairOn(phone).status]).toEqual(['expired', storedStatus]);
});

test('a stopped app no longer watches the clock', async () => {
  const phone = await launchPhone();
  phone.stop();
  await phone.resume('2027-05-05T10:00');
  expect([phone.state().today, jest.getTimerCount()]).toEqual(['2027-01-10', 0]);
});
