import {createStandInCoinStore} from '../../../dev/standIns/CoinStore';
import {launchPhone, never, pass} from '../../../test/fakes/Phone';
import {selectBalance} from '../Selectors';

const pack = 'app.limbal.coins.5';
let coinStore, phone;

async function launch(outcome, overrides) {
  coinStore = createStandInCoinStore({outcome});
  phone = await launchPhone({coinStore: {...coinStore, ...overrides?.(coinStore)}});
}

// The result gets its `status` when the wait ends.
async function buy(wait = 1000) {
  const result = {};
  phone.actions.buyPack(pack).then((outcome) => Object.assign(result, outcome));
  await pass(wait);
  return result;
}
const standing = () => ({
  balance: selectBalance(phone.state()),
  unfinished: coinStore.state.getState().unfinished.length,
});

test('a confirmed purchase is on disk before it is finished', async () => {
  const seen = [];
  await launch('confirm', () => ({finish: async (id) => seen.push(id, phone.disk.data().ledger)}));
  expect(await buy()).toEqual({status: 'confirmed'});
  expect(seen[1]).toMatchObject([{delta: 5, reason: 'purchase', storeTransactionId: seen[0]}]);
});

test.each([
  ['refuse', 'failed'],
  ['offline', 'failed'],
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
])('the outcome "%s" ends as %s and credits nothing', async (outcome, status) => {
  await launch(outcome);
  expect([await buy(), phone.disk.writes, phone.toast()]).toEqual([{status}, [], undefined]);
});

test('the wait ends after 15 seconds with no answer, and buying works again', async () => {
  await launch('noAnswer');
  const result = await buy(14_999);
  expect(result).toEqual({});
  await pass(1);
  expect([result, standing().balance]).toEqual([{status: 'failed'}, 0]);
  coinStore.setOutcome('confirm');
  expect(await buy()).toEqual({status: 'confirmed'});
});

test('a confirmation at 20 seconds is credited, once', async () => {
  await launch('late');
  expect(await buy(15_000)).toEqual({status: 'failed'});
  await pass(5000);
  expect(standing()).toEqual({balance: 5, unfinished: 0});
  await phone.launch();
  expect(standing().balance).toBe(5);
});

test('a duplicate id is finished and not credited again', async () => {
  await launch('duplicate');
  await buy();
  await buy();
  expect(standing()).toEqual({balance: 5, unfinished: 0});
});

test('a double tap buys one pack', async () => {
  await launch('confirm');
  await Promise.all([buy(), buy()]);
  expect(standing()).toEqual({balance: 5, unfinished: 0});
});

test('a pending purchase is credited once when approved, however often the app resumes', async () => {
  await launch('pending');
  await buy();
  coinStore.approvePending();
  await Promise.all([phone.resume(), phone.resume()]);
  expect(standing()).toEqual({balance: 5, unfinished: 0});
});

test.each([
  ['the write', 0],
  ['finish', 1],
])('a kill before %s is made good at the next launch', async (_, lines) => {
  await launch('confirm');
  phone.disk.intercept = (kind, land) => {
    if (lines > 0) {
      land();
    }
    phone.kill();
    return never();
  };
  await buy();
  expect([phone.disk.data().ledger.length, standing().unfinished]).toEqual([lines, 1]);
  phone.disk.recover();
  await phone.launch();
  expect(standing()).toEqual({balance: 5, unfinished: 0});
});

test('a failed write leaves the purchase with the store until it can be saved', async () => {
  await launch('confirm');
  phone.disk.failWrites();
  expect([await buy(), standing()]).toEqual([{status: 'unsaved'}, {balance: 0, unfinished: 1}]);
  phone.disk.recover();
  await phone.resume();
  expect(standing()).toEqual({balance: 5, unfinished: 0});
});

test('a failed finish is tried again on resume', async () => {
  await launch('confirm', ({finish}) => ({finish: jest.fn(finish).mockRejectedValueOnce(new Error('Offline'))}));
  expect([await buy(), standing()]).toEqual([{status: 'confirmed'}, {balance: 5, unfinished: 1}]);
  await phone.resume();
  expect(standing()).toEqual({balance: 5, unfinished: 0});
});

test.each([
  {transactionId: 'a', packId: 'app.limbal.coins.999'},
  {transactionId: null, packId: pack},
])('the purchase %j is neither credited nor finished', async (purchase) => {
  const finish = jest.fn();
  await launch('confirm', () => ({finish, unfinished: async () => [purchase]}));
  expect([phone.disk.writes, finish.mock.calls]).toEqual([[], []]);
});

test('no money is taken while the ledger cannot be read', async () => {
  await launch('confirm');
  phone.disk.unreadable.add('ledger');
  await phone.launch();
  expect([await buy(), standing().unfinished]).toEqual([{refused: 'unreadable'}, 0]);
});

test('with no store handed in, there are no packs and buying fails', async () => {
  phone = await launchPhone();
  expect([await phone.actions.getPacks(), await buy(), phone.disk.writes]).toEqual([null, {status: 'failed'}, []]);
});
