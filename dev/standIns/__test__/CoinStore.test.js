import {createStandInCoinStore} from '../CoinStore';

const packId = 'app.limbal.coins.5';

beforeEach(() => jest.useFakeTimers());

async function buy(store) {
  const answer = store.purchase(packId);
  await jest.runAllTimersAsync();
  return answer;
}

test('delivers a purchase again after a relaunch, until it is finished', async () => {
  const saved = new Map();
  const memory = {getItem: (key) => saved.get(key) ?? null, setItem: (key, value) => saved.set(key, value)};
  const {transactionId} = await buy(createStandInCoinStore({memory}));
  const relaunched = createStandInCoinStore({memory});
  expect(await relaunched.unfinished()).toEqual([{transactionId, packId}]);
  await relaunched.finish(transactionId);
  expect(await relaunched.unfinished()).toEqual([]);
});

test('repeats a transaction id only when told to', async () => {
  const store = createStandInCoinStore();
  const first = await buy(store);
  const second = await buy(store);
  expect(second).not.toEqual(first);
  store.setOutcome('duplicate');
  expect(await buy(store)).toEqual(second);
});

test('holds a pending purchase back until it is approved', async () => {
  const store = createStandInCoinStore({outcome: 'pending'});
  expect(await buy(store)).toEqual({status: 'pending'});
  expect(await store.unfinished()).toEqual([]);
  store.approvePending();
  expect(await store.unfinished()).toMatchObject([{packId}]);
});
