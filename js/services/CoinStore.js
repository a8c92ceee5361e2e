import pTimeout from 'p-timeout';
import {packSizes} from '../tables/Coins';

// The CoinStore interface: getPacks(), purchase(packId), finish(transactionId) and unfinished().
// docs/coin-store.md says what each must do.

const storeWaitMs = 15_000;

// Gives `fallback` if the store fails or takes too long. The call itself runs on.
export const waitForStore = (call, fallback) => pTimeout(call, {milliseconds: storeWaitMs}).catch(() => fallback);

const unavailable = async () => {
  throw new Error('This build has no CoinStore');
};
const noStore = {getPacks: unavailable, purchase: unavailable, finish: unavailable, unfinished: unavailable};

// Wraps the store that was handed in, if any, so that no call rejects.
export function guardCoinStore(handedIn) {
  const store = handedIn ?? noStore;
  const call = async (method, argument) => store[method](argument);
  const withCoins = (packs) =>
    packs.filter(({id}) => packSizes.has(id)).map((pack) => ({...pack, coins: packSizes.get(pack.id)}));
  return {
    getPacks: () => waitForStore(call('getPacks').then(withCoins), null),
    // Has no time limit of its own, because a late confirmation must still be credited.
    purchase: (packId) => call('purchase', packId).catch(() => ({status: 'failed'})),
    finish: (transactionId) => waitForStore(call('finish', transactionId)),
    unfinished: () => waitForStore(call('unfinished'), []),
  };
}
