import {storedText} from '../../../test/fakes/Disk';
import {createPhone, launchPhone} from '../../../test/fakes/Phone';
import {collectionsOf, dataWith} from '../../../test/fakes/Records';
import {everything} from '../../../test/fixtures/Everything';

const onlyCoins = dataWith({ledger: everything.data.ledger});

test('clears records, photos, reminders and set-aside data, and keeps the coins, as it says', async () => {
  const phone = createPhone(everything);
  phone.disk.values.set('products', 'cut off').set('wear', storedText([], 2));
  await phone.launch();
  expect(await phone.notifier.scheduled()).not.toEqual([]);
  await phone.actions.deleteAllData();
  expect(phone.questions.at(-1).lines.join()).toMatch(/coins.*kept/);
  expect([collectionsOf(phone.state()), phone.disk.data()]).toEqual([onlyCoins, onlyCoins]);
  expect([...phone.disk.values.keys()].sort()).toEqual(Object.keys(onlyCoins).sort());
  expect([phone.disk.photos.size, await phone.notifier.scheduled()]).toEqual([0, []]);
});

test.each([
  ['it is declined', (phone) => (phone.answer = false)],
  ['the write fails', (phone) => phone.disk.failWrites()],
])('deletes nothing if %s', async (_, arrange) => {
  const phone = await launchPhone(everything);
  arrange(phone);
  await phone.actions.deleteAllData();
  expect([collectionsOf(phone.state()), phone.disk.writes]).toEqual([everything.data, []]);
});

test('says so when photos are left behind', async () => {
  const phone = await launchPhone(everything);
  phone.disk.failWrites('removePhoto');
  await phone.actions.deleteAllData();
  expect(phone.toast()).toContain("couldn't be removed");
});
