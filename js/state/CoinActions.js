import {readBoxText} from '../rules/boxText';
import {buyScan, canAfford, creditPurchase} from '../rules/Coins';
import {generateReview} from '../rules/Reviews';
import {guardCoinStore, waitForStore} from '../services/CoinStore';
import {recognizeLines} from '../services/OcrEngine';
import {wording} from '../Wording';

// Buying coins, and the two things that they pay for.
export function createCoinActions({services, collections, prompts, photos, queue, once, explain, needing, actionOf}) {
  const coinStore = guardCoinStore(services.coinStore);

  // Finishing ends the store's redelivery, so it comes only after the ledger holds the purchase.
  async function credit(purchase) {
    const outcome = await queue.run(creditPurchase, purchase);
    if (outcome.coins > 0) {
      prompts.notify(wording.done.coinsAdded(outcome.coins));
    }
    if (!outcome.refused) {
      coinStore.finish(purchase.transactionId);
    }
    return outcome;
  }

  async function purchaseAndCredit(packId) {
    const {status, transactionId} = await coinStore.purchase(packId);
    if (status !== 'confirmed') {
      return status === 'pending' || status === 'cancelled' ? status : 'failed';
    }
    const {refused} = await credit({transactionId, packId});
    if (refused) {
      return refused === 'storeUnavailable' ? 'failed' : 'unsaved';
    }
    return 'confirmed';
  }

  // A review of half the data is not what the wearer would be paying for.
  const reviewWholeData = needing(['products', 'pairs', 'wear', 'reviews', 'ledger'], generateReview);

  const mayScan = needing(['ledger', 'scans'], ({ledger}) =>
    canAfford(ledger, 'smart_parse') ? {} : {refused: 'tooFewCoins'},
  );
  const scansUnderWay = new Set();

  async function readAndCharge(imageUri, signal) {
    const {refused} = await queue.read(mayScan);
    if (refused) {
      return explain({refused});
    }
    const fields = readBoxText(await recognizeLines(services.ocrEngine, imageUri));
    if (signal.aborted || Object.keys(fields).length === 0) {
      return {refused: 'unreadBox'};
    }
    const buyUnlessLeft = (...all) => (signal.aborted ? {refused: 'unreadBox'} : buyScan(...all));
    const outcome = await photos.adding(async ({fromTemporary}) =>
      queue.run(buyUnlessLeft, {fields, photoUri: await fromTemporary(imageUri)}),
    );
    return signal.aborted ? outcome : explain(outcome);
  }

  return {
    getPacks: coinStore.getPacks,

    // Resolves with a `status`: 'confirmed', 'pending', 'cancelled', 'failed' or 'unsaved'.
    buyPack: (packId) =>
      once('buyPack', async () => {
        const refused = await queue.read(() => collections.lockOn(['ledger']));
        return refused ? explain({refused}) : {status: await waitForStore(purchaseAndCredit(packId), 'failed')};
      }),

    async collectUnfinished() {
      await Promise.all((await coinStore.unfinished()).map(credit));
    },

    generateReview: actionOf('generateReview', reviewWholeData, ({refreshed}) => {
      if (refreshed) {
        prompts.notify(wording.done.reviewRefreshed);
      }
    }),

    // Resolves with {scan} once it is paid for. After `signal` aborts, a reading is dropped and free.
    async scanBox(imageUri, signal) {
      // A second tap has no effect, but a scan that was left does not hold up the next.
      if ([...scansUnderWay].some(({aborted}) => !aborted)) {
        return {refused: 'busy'};
      }
      scansUnderWay.add(signal);
      return readAndCharge(imageUri, signal).finally(() => scansUnderWay.delete(signal));
    },
  };
}
