import {never, pass} from '../../../test/fakes/Phone';
import {guardCoinStore} from '../CoinStore';

jest.useFakeTimers();

test("offers only known packs, at the store's own prices", async () => {
  const known = {id: 'app.limbal.coins.15', title: '15 Münzen', price: '2,49 €'};
  const store = guardCoinStore({getPacks: async () => [known, {id: 'app.limbal.hat'}]});
  expect(await store.getPacks()).toEqual([{...known, coins: 15}]);
});

test.each([
  ['is silent for 15 seconds', never],
  ['rejects', () => Promise.reject(new Error('Offline'))],
  ['lacks the method', undefined],
])('no call rejects when the store %s', async (_, method) => {
  const store = guardCoinStore({getPacks: method, finish: method, unfinished: method});
  const answers = Promise.all([store.getPacks(), store.finish('a'), store.unfinished()]);
  await pass(15_000);
  expect(await answers).toEqual([null, undefined, []]);
});
