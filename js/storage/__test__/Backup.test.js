import {createPhone, launchPhone, never, settle} from '../../../test/fakes/Phone';
import {aPair, aProduct, aPurchase, collectionsOf, jpegOf, now, someSettings} from '../../../test/fakes/Records';
import backup from '../../../test/fixtures/backup-v1.json';
import {belongingsOf, everything} from '../../../test/fixtures/Everything';

const fileWith = (parts) => JSON.stringify({...backup, ...parts});
const text = fileWith();
const withFirst = (part, fields) => fileWith({[part]: backup[part].with(0, {...backup[part][0], ...fields})});
const allPictured = fileWith({products: backup.products.map((product) => ({...product, photo: jpegOf(product.id)}))});

const oldPhone = {
  data: {products: [aProduct({photoUri: 'old.jpg'})], pairs: [aPair()], ledger: [aPurchase(15)]},
  photos: {'old.jpg': jpegOf('old')},
};
function expectUnchanged(phone) {
  expect(collectionsOf(phone.state())).toEqual(phone.disk.data());
  expect(phone.disk.data()).toMatchObject({...oldPhone.data, wear: [], reviews: [], settings: someSettings()});
  expect(Object.fromEntries(phone.disk.photos)).toEqual(oldPhone.photos);
}

describe('exporting', () => {
  test('shares one dated file with everything but the coins', async () => {
    const phone = await launchPhone(everything);
    expect(JSON.parse(await phone.exportText())).toEqual(backup);
    expect(phone.sharedFiles).toMatchObject([{name: 'limbal-backup-2027-01-10.json'}]);
  });

  test('never passes off half the data as a backup', async () => {
    const phone = createPhone(everything);
    phone.disk.unreadable.add('wear');
    await phone.launch();
    expect([await phone.actions.exportBackup(() => {}), phone.sharedFiles]).toEqual([{error: expect.any(String)}, []]);
  });

  const {photoUri} = everything.data.products[0];
  test.each([
    ['a photo is missing', ({photos}) => photos.delete(photoUri), [3, 4, 5]],
    ['a photo file is empty', ({photos}) => photos.set(photoUri, ''), [3, 4, 5]],
    ['the pairs were damaged', ({values}) => values.set('pairs', ''), [3, 0, 5]],
    [
      'a product was damaged',
      ({values}) => values.set('products', values.get('products').replace('hazel', '')),
      [2, 2, 2],
    ],
  ])('gives a file that restores although %s', async (_, damage, counts) => {
    const phone = createPhone(everything);
    damage(phone.disk);
    const file = await (await phone.launch()).exportText();
    const next = await launchPhone();
    await next.restore(file);
    expect(['products', 'pairs', 'wear'].map((key) => next.state()[key].length)).toEqual(counts);
  });
});

describe('restoring', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchPhone(oldPhone);
  });

  test('first shows what the file holds and what it replaces, and can be declined', async () => {
    phone.answer = false;
    await phone.restore(text);
    const [{lines}] = phone.questions;
    expect(lines.join()).toMatch(/holds 3 products, 4 pairs, 5 wear entries, 1 review, 1 photo.*1 product, 1 pair,/);
    expectUnchanged(phone);
  });

  test('does nothing if no file is picked', async () => {
    expect([await phone.actions.restoreBackup(), phone.questions]).toEqual([{}, []]);
  });

  test('reports progress, replaces the photos and works out statuses for today', async () => {
    const onProgress = jest.fn();
    await phone.resume('2027-01-21T08:00');
    await phone.restore(allPictured, {onProgress});
    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
    expect([...phone.disk.photos.values()]).toEqual(backup.products.map(({id}) => jpegOf(id)));
    expect(phone.disk.data().pairs[1]).toEqual({...backup.pairs[1], status: 'expired'});
  });

  test('never moves coins or paid scans, whatever the file holds', async () => {
    await phone.restore(fileWith({ledger: [aPurchase(999)], scans: everything.data.scans}));
    expect(phone.disk.data()).toMatchObject({wear: backup.wear, ledger: [aPurchase(15)], scans: []});
  });

  test.each(['../../limbal.db', 'old.jpg'])('does not let the name "%s" choose where a photo goes', async (name) => {
    await phone.restore(fileWith({products: [{...backup.products[0], id: name, photoUri: name}], pairs: [], wear: []}));
    expect([...phone.disk.photos.keys()]).toEqual([phone.state().products[0].photoUri]);
    expect(phone.state().products).toMatchObject([{id: name, photoUri: expect.stringMatching(/^[\da-f-]{36}\.jpg$/)}]);
  });

  test('gives missing optional fields their defaults', async () => {
    const {id, brand, colorName, colorFamily, cycle, lensesPerBox, sealedBoxes} = aProduct();
    const product = {
      id,
      brand,
      colorName,
      colorFamily,
      cycle,
      lensesPerBox,
      sealedBoxes,
      createdAt: now,
      updatedAt: now,
    };
    const pairs = [aPair({discardedAt: undefined})];
    await phone.restore(JSON.stringify({format: 'limbal-backup', version: 1, products: [product], pairs}));
    expect(phone.disk.data()).toMatchObject({
      products: [aProduct()],
      pairs: [aPair()],
      settings: {reminderTime: '09:00'},
    });
  });

  test.each([
    ['a byte order mark', `\ufeff${text}`],
    ['indents and Windows line ends', `${JSON.stringify(backup, null, 2).replace(/\n/g, '\r\n')}\r\n`],
    ['its keys in another order', JSON.stringify(Object.fromEntries(Object.entries(backup).reverse()))],
  ])('reads a file saved again with %s', async (_, file) => {
    await phone.restore(file);
    expect(belongingsOf(phone)).toEqual(belongingsOf(createPhone(everything)));
  });

  test.each([
    [/empty/, ' \n'],
    [/cut off/, text.slice(0, 9)],
    [/cut off/, text.slice(0, -1)],
    [/cut off/, JSON.stringify(backup, null, 2).slice(0, 900)],
    [/isn't a Limbal backup/, '{"version":1,"products":[]}'],
    [/isn't a Limbal backup/, 'brand,color\nOlens,Mist'],
    [/isn't a Limbal backup/, 'null'],
    [/newer version/, fileWith({version: 2, products: 'moved'})],
    [/damaged: its version/, fileWith({version: undefined})],
    [/damaged: its products/, fileWith({products: undefined})],
    [/damaged: its products/, withFirst('products', {sealedBoxes: -1})],
    [/damaged: its products/, withFirst('products', {id: backup.products[1].id})],
    [/damaged: its photos/, withFirst('products', {photo: 'not a picture'})],
    [/damaged: its opened pairs/, withFirst('pairs', {productId: 'nobody'})],
    [/damaged: its wear log/, withFirst('wear', {wornOn: '2026-02-30'})],
    [/damaged: its wear log/, withFirst('wear', {...backup.wear[1], id: 'twin'})],
    [/damaged: its wear log/, withFirst('wear', {productId: backup.products[1].id})],
    [/damaged: its wear log/, fileWith({wear: null})],
    [/damaged: its reviews/, withFirst('reviews', {month: '2026-13'})],
    [/damaged: its settings/, fileWith({settings: {reminderTime: '9am'}})],
    [/1\.9 MB/, withFirst('products', {notes: 'n'.repeat(1_900_000)})],
  ])('refuses a file with a message like %s (%#)', async (cause, file) => {
    expect((await phone.restore(file)).error).toMatch(cause);
    expectUnchanged(phone);
  });

  test.each([
    [64_000_001, /64 MB/, 0],
    [64_000_000, /Couldn't open/, 1],
  ])('checks a size of %i before reading, and releases the file', async (size, message, reads) => {
    const file = {size, readText: jest.fn().mockRejectedValue(new Error('Unreadable')), release: jest.fn()};
    expect((await phone.restore(text, file)).error).toMatch(message);
    expect([file.readText.mock.calls.length, file.release.mock.calls.length]).toEqual([reads, 1]);
  });

  test.each([
    ['addPhoto', 0],
    ['addPhoto', 2],
    ['store', 0],
  ])('leaves the old data and photos whole if "%s" fails after %i', async (kind, after) => {
    phone.disk.failWrites(kind, after);
    expect((await phone.restore(allPictured)).error).toMatch(/nothing was changed/);
    expectUnchanged(phone);
  });

  test('leaves them whole if the app dies midway', async () => {
    phone.disk.intercept = (kind, land) => (kind === 'store' ? never() : land());
    phone.restore(allPictured);
    await settle();
    expect(phone.disk.photos.size).toBe(4);
    phone.disk.recover();
    expectUnchanged(await phone.launch());
  });
});
