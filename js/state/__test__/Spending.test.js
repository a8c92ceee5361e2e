import {createCannedOcr} from '../../../dev/standIns/CannedOcr';
import {launchPhone, pass} from '../../../test/fakes/Phone';
import {aPair, aProduct, aPurchase, aWear, productFields} from '../../../test/fakes/Records';
import {selectBalance} from '../Selectors';

let phone;

async function launch(coins, ocrEngine) {
  const wear = ['2026-11-05', '2026-12-05'].map((wornOn) => aWear({id: wornOn, wornOn}));
  const data = {products: [aProduct()], pairs: [aPair()], wear, ledger: [aPurchase(coins)]};
  phone = await launchPhone({data, ...(ocrEngine && {ocrEngine})});
}

// The result fills in when the scan ends.
async function scan(wait = 1000, {signal} = new AbortController()) {
  const result = {};
  phone.actions.scanBox('box', signal).then((outcome) => Object.assign(result, outcome));
  await pass(wait);
  return result;
}
const traces = () => ({
  balance: selectBalance(phone.state()),
  scans: phone.disk.data().scans.length,
  photos: phone.disk.photos.size,
  temporaries: phone.disk.temporaries.size,
});
const free = {balance: 2, scans: 0, photos: 0, temporaries: 0};
const paidOnce = {balance: 1, scans: 1, photos: 1, temporaries: 0};
const unread = {refused: 'unreadBox'};

describe('a scan', () => {
  test('costs a coin in the same write as its reading, which outlives the app', async () => {
    await launch(2, createCannedOcr());
    const {scan: bought} = await scan();
    expect(bought.fields).toMatchObject({brand: 'Brand A', colorName: 'Hazel Glow', cycle: 'monthly'});
    expect(phone.disk.writes).toMatchObject([{kind: 'addPhoto'}, {names: ['scans', 'ledger']}]);
    await phone.launch();
    expect([phone.state().scans, traces()]).toEqual([[bought], paidOnce]);
  });

  test('costs one coin for a double tap', async () => {
    await launch(2, createCannedOcr());
    await Promise.all([scan(), scan()]);
    expect(traces()).toEqual(paidOnce);
  });

  test.each([
    ['no text', createCannedOcr({outcome: 'empty'})],
    ['an error', createCannedOcr({outcome: 'failing'})],
    ['text with no field', {recognize: async () => ['Shampoo', '400 ml']}],
    ['an answer that is not lines', {recognize: async () => null}],
    ['no engine', undefined],
  ])('is free with %s', async (_, engine) => {
    await launch(2, engine);
    expect([await scan(), traces()]).toEqual([unread, free]);
  });

  test('gives up at 20 seconds, and the late answer is free', async () => {
    await launch(2, createCannedOcr({outcome: 'slow'}));
    const result = await scan(19_999);
    expect(result).toEqual({});
    await pass(1);
    expect(result).toEqual(unread);
    await pass(10_000);
    expect(traces()).toEqual(free);
  });

  test('is free after leaving, and the same photo can be scanned again at once', async () => {
    await launch(2, createCannedOcr());
    const leaving = new AbortController();
    const first = await scan(100, leaving);
    leaving.abort();
    expect(await scan()).toHaveProperty('scan');
    expect([first, traces()]).toEqual([unread, paidOnce]);
  });

  test('is free if the wearer leaves while its photo is copied', async () => {
    await launch(2, createCannedOcr());
    const leaving = new AbortController();
    phone.disk.intercept = (kind, land) => land(leaving.abort());
    expect([await scan(1000, leaving), traces()]).toEqual([unread, free]);
  });

  test.each(['store', 'addPhoto'])('is free if the write "%s" fails', async (kind) => {
    await launch(2, createCannedOcr());
    phone.disk.failWrites(kind);
    await scan();
    expect([phone.toast(), traces()]).toEqual([expect.stringContaining("Couldn't save"), free]);
  });

  test.each([
    [0, 'nothing', 'tooFewCoins'],
    [2, 'ledger', 'unreadable'],
    [2, 'scans', 'unreadable'],
  ])('does not run with %i coins and %s unread', async (coins, key, refused) => {
    const recognize = jest.fn();
    await launch(coins, {recognize});
    phone.disk.unreadable.add(key);
    await phone.launch();
    expect([await scan(), recognize.mock.calls]).toEqual([{refused}, []]);
  });

  test.each([
    ['saveProduct', 1],
    ['restock', 0],
    ['dropScan', 0],
  ])('ends with %s, which leaves %i photos', async (name, photos) => {
    await launch(2, createCannedOcr());
    const {id: scanId, photoUri} = (await scan()).scan;
    const inputs = {
      saveProduct: {fields: productFields({photoUri})},
      restock: {productId: 'product', boxes: 1, boxExpiry: null},
    };
    await phone.actions[name]({scanId, ...inputs[name]});
    expect(traces()).toEqual({...paidOnce, scans: 0, photos});
  });
});

describe('a review', () => {
  const review = (month) => phone.actions.generateReview({month});

  test('is charged in the same write, and racing taps cannot overdraw', async () => {
    await launch(5);
    await Promise.all(['2026-12', '2026-12', '2026-11'].map(review));
    expect([phone.disk.writes, traces().balance]).toMatchObject([[{names: ['reviews', 'ledger']}], 2]);
  });

  test.each(['products', 'pairs', 'wear', 'reviews', 'ledger'])('is not sold while %s cannot be read', async (key) => {
    await launch(3);
    phone.disk.unreadable.add(key);
    await phone.launch();
    expect([await review('2026-12'), phone.disk.writes]).toEqual([{refused: 'unreadable'}, []]);
  });
});
