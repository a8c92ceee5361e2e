import {storedText} from '../../../test/fakes/Disk';
import {launchPhone} from '../../../test/fakes/Phone';
import {aProduct, collectionsOf, inDays} from '../../../test/fakes/Records';

const limit = 1_900_000;
const bytesOf = (records) => Buffer.byteLength(storedText(records));

// Products that leave exactly `room` bytes under the limit, mostly filled with `letter`.
function phoneWithRoom(room, letter) {
  const productsWith = (notes) => [aProduct({notes: 'ab'}), aProduct({id: 'filler', notes})];
  const [gap, width] = [limit - room - bytesOf(productsWith('')), Buffer.byteLength(letter)];
  return launchPhone({
    data: {products: productsWith(letter.repeat(Math.floor(gap / width)) + 'x'.repeat(gap % width))},
  });
}
const setNotes = (phone, notes) => phone.actions.saveProduct({productId: 'product', fields: {notes}});

test.each(['x', 'é', '瞳', '🌙'])('a collection of "%s" fills to exactly 1.9 MB and no further', async (letter) => {
  const phone = await phoneWithRoom(Buffer.byteLength(letter), letter);
  await setNotes(phone, `ab${letter}`);
  expect((await setNotes(phone, `abc${letter}`)).refused).toBe('full');
  expect([phone.toast(), bytesOf(phone.state().products)]).toEqual([expect.stringContaining('1.9 MB'), limit]);
  expect(collectionsOf(phone.state())).toEqual(phone.disk.data());
});

test('a collection that is over the limit can still shrink', async () => {
  const phone = await phoneWithRoom(-100, 'x');
  await setNotes(phone, 'a');
  expect(bytesOf(phone.disk.data().products)).toBe(limit + 99);
});

// docs/formats.md quotes these years.
test.each([
  ['monthly', 'wear', 31],
  ['daily', 'pairs', 23],
])('wearing %s lenses every day fills "%s" after %i years', async (cycle, key, years) => {
  const phone = await launchPhone();
  const {id: productId} = await phone.add({cycle, lensesPerBox: 30});
  await phone.actions.openPair({productId, source: 'sealedBox', openedAt: inDays(-9)});
  const sizeAfterWear = async (day) => {
    await phone.actions.wearOnDay({productId, day: inDays(day)});
    return bytesOf(phone.disk.data()[key]);
  };
  const [first, second] = [await sizeAfterWear(-2), await sizeAfterWear(-1)];
  expect(Math.floor(limit / (second - first) / 365.25)).toBe(years);
});
