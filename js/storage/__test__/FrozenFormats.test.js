import {createPhone, launchPhone} from '../../../test/fakes/Phone';
import backup from '../../../test/fixtures/backup-v1.json';
import {belongingsOf, everything} from '../../../test/fixtures/Everything';
import stored from '../../../test/fixtures/stored-v1.json';

// Wearers hold data like these files, so they are never edited. A new format gets fixtures of its own.

test('stored data of version 1 opens whole', async () => {
  const phone = createPhone({photos: everything.photos});
  Object.entries(stored).forEach(([key, value]) => phone.disk.values.set(key, JSON.stringify(value)));
  await phone.launch();
  expect(phone.state()).toMatchObject(everything.data);
  expect([phone.questions, Object.fromEntries(phone.disk.photos)]).toEqual([[], everything.photos]);
});

test('a backup of version 1 restores whole', async () => {
  const phone = await launchPhone();
  await phone.restore(JSON.stringify(backup));
  const {products, pairs, wear, reviews, settings} = backup;
  expect(belongingsOf(phone)).toMatchObject({products, pairs, wear, reviews, settings});
});
