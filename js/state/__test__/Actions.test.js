import {launchPhone, never, settle} from '../../../test/fakes/Phone';
import {aPair, aProduct, collectionsOf, inDays, productFields, someSettings} from '../../../test/fakes/Records';

const [productId, pairId] = ['product', 'pair'];
const data = {products: [aProduct()], pairs: [aPair()], settings: someSettings({askedToNotify: true})};

describe.each([
  ['openPair', {productId, source: 'sealedBox'}],
  ['replacePair', {pairId}],
  ['replaceLens', {pairId}],
  ['discardPair', {pairId}],
  ['wearToday', {productId}],
  ['restock', {productId, boxes: 1, boxExpiry: null}],
  ['saveProduct', {fields: productFields()}],
  ['deleteProduct', aProduct()],
  ['changeSettings', {reminderTime: '20:00'}],
  ['replaceCase', undefined],
])('%s', (name, input) => {
  test('makes one write for a double tap, and memory then equals disk', async () => {
    const {actions, disk, state} = await launchPhone({data});
    await Promise.all([actions[name](input), actions[name](input)]);
    expect([disk.writes.length, collectionsOf(state())]).toEqual([1, disk.data()]);
  });

  test('shows nothing until the write lands', async () => {
    const {actions, disk, state, toast} = await launchPhone({data});
    disk.intercept = never;
    actions[name](input);
    await settle();
    expect([toast(), collectionsOf(state())]).toEqual([undefined, disk.data()]);
  });

  test('changes nothing and says so if the write fails, and can be tried again', async () => {
    const {actions, disk, state, toast} = await launchPhone({data});
    disk.failWrites();
    await actions[name](input);
    expect([toast(), collectionsOf(state())]).toEqual([expect.stringContaining("Couldn't save"), disk.data()]);
    disk.recover();
    expect(await actions[name](input)).toHaveProperty('changes');
  });
});

test('canceling the second-pair warning leaves the boxes alone', async () => {
  const phone = await launchPhone({data});
  phone.answer = false;
  await phone.actions.openPair({productId, source: 'sealedBox'});
  expect(phone.questions).toMatchObject([
    {lines: ['You already have a pair open (30 days left)'], confirm: 'Open anyway'},
  ]);
  expect(phone.disk.writes).toEqual([]);
});

test('opening with no box says so', async () => {
  const phone = await launchPhone({data: {products: [aProduct({sealedBoxes: 0})]}});
  await phone.actions.openPair({productId, source: 'sealedBox'});
  expect(phone.toast()).toBe('No sealed boxes left');
});

test('31 days after opening, a pair is expired and wear is logged with the red warning', async () => {
  const phone = await launchPhone({data});
  await phone.resume(`${inDays(31)}T08:00`);
  await phone.actions.wearPair({pairId});
  expect(phone.state()).toMatchObject({
    pairs: [{status: 'expired'}],
    wear: [{wornOn: inDays(31)}],
    toast: {tone: 'danger'},
  });
});

test.each([
  [true, 'yearly', 365],
  [false, 'yearly', 30],
  [null, 'monthly', 30],
])('answering %s to a longer life stores %s and %i days', async (answer, cycle, days) => {
  const phone = await launchPhone({data});
  phone.answer = answer;
  await phone.actions.saveProduct({productId, fields: {cycle: 'yearly'}});
  expect(phone.disk.data()).toMatchObject({products: [{cycle}], pairs: [{discardBy: inDays(days)}]});
});

describe('undo', () => {
  let phone, toastId;
  beforeEach(async () => {
    phone = await launchPhone({data});
    await phone.actions.replaceLens({pairId});
    toastId = phone.state().toast.id;
  });

  test('runs at most once', async () => {
    await Promise.all([phone.actions.undo(toastId), phone.actions.undo(toastId)]);
    await phone.actions.undo(toastId);
    expect(phone.disk.data().products).toEqual(data.products);
  });

  test('ends with its toast', async () => {
    phone.actions.dismissToast(toastId);
    await phone.actions.undo(toastId);
    expect(phone.disk.data().products).toMatchObject([{sealedBoxes: 1, looseLenses: 1}]);
  });

  test('is offered again when its write fails', async () => {
    phone.disk.failWrites();
    await phone.undo();
    expect(phone.toast()).toContain("Couldn't save");
    phone.disk.recover();
    await phone.undo();
    expect(phone.disk.data().products).toEqual(data.products);
  });
});
