import {createPhone, launchPhone} from '../../../test/fakes/Phone';
import {aProduct, jpegOf} from '../../../test/fakes/Records';

const pictured = {data: {products: [aProduct({photoUri: 'old.jpg'})]}, photos: {'old.jpg': jpegOf('old')}};
const replacement = {productId: 'product', fields: {}, newPhoto: 'picked'};

test('a photo is scaled and copied before the write, and the old one is deleted after it', async () => {
  const {actions, disk} = await launchPhone(pictured);
  const {product} = await actions.saveProduct(replacement);
  expect(disk.writes.map(({kind}) => kind)).toEqual(['addPhoto', 'store', 'removePhoto']);
  expect(product.photoUri).toMatch(/^[\w-]+\.jpg$/);
  expect([[...disk.photos], disk.temporaries.size]).toEqual([[[product.photoUri, jpegOf('picked/scaled-1')]], 0]);
});

test.each([
  ['deleteProduct', aProduct()],
  ['saveProduct', {productId: 'product', fields: {photoUri: null}}],
])('%s deletes the photo after the write', async (name, input) => {
  const {actions, disk} = await launchPhone(pictured);
  await actions[name](input);
  expect([disk.writes.map(({kind}) => kind), disk.photos.size]).toEqual([['store', 'removePhoto'], 0]);
});

test.each([
  ['saveProduct', 'addPhoto', replacement],
  ['saveProduct', 'store', replacement],
  ['deleteProduct', 'store', aProduct()],
])('%s leaves just the old photo if the write "%s" fails', async (name, kind, input) => {
  const {actions, disk, toast} = await launchPhone(pictured);
  disk.failWrites(kind);
  await actions[name](input);
  expect([Object.fromEntries(disk.photos), disk.temporaries.size]).toEqual([pictured.photos, 0]);
  expect([disk.data().products, toast()]).toEqual([pictured.data.products, expect.stringContaining("Couldn't save")]);
});

test('a photo that would not go does not fail the delete, and is swept at the next launch', async () => {
  const phone = await launchPhone(pictured);
  phone.disk.failWrites('removePhoto');
  await phone.actions.deleteProduct(aProduct());
  expect([phone.state().products, phone.disk.photos.size]).toEqual([[], 1]);
  phone.disk.recover();
  await phone.launch();
  expect(phone.disk.photos.size).toBe(0);
});

test('the photo of a product that was set aside outlives later launches', async () => {
  const phone = createPhone(pictured);
  phone.disk.values.set('products', phone.disk.values.get('products').slice(0, -2));
  await phone.launch();
  await phone.actions.deleteProduct(await phone.add({}, 'picked'));
  await phone.launch();
  expect(Object.fromEntries(phone.disk.photos)).toEqual(pictured.photos);
});
