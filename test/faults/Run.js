import assert from 'assert';
import {createStandInCoinStore} from '../../dev/standIns/CoinStore';
import {launchPhone, never, pass} from '../fakes/Phone';
import {aPair, aProduct, aPurchase, aWear} from '../fakes/Records';
import {checkInvariants} from './Invariants';
import {createModel, noteStep} from './Model';
import {choicesOf, inputOf, perform} from './Steps';

const ocrEngine = {recognize: async (uri) => (uri === 'box' ? ['Brand A', 'Hazel Glow', 'Monthly'] : [])};

// A little history and few coins, so that reviews, edits to open pairs and an empty purse come up early.
const start = {
  products: [aProduct({lensesPerBox: 6}), aProduct({id: 'daily', cycle: 'daily', lensesPerBox: 10})],
  pairs: [
    aPair({openedAt: '2027-02-25', discardBy: '2027-03-27'}),
    aPair({id: 'spent', productId: 'daily', openedAt: '2027-01-10', discardBy: '2027-01-10', status: 'expired'}),
  ],
  wear: [aWear({wornOn: '2027-02-25'}), aWear({id: 'january', pairId: 'spent', productId: 'daily'})],
  ledger: [aPurchase(4)],
};

async function inject(phone, {failWrites, unreadable, kill, atWrite}) {
  if (failWrites) {
    phone.disk.failWrites(failWrites);
  } else if (unreadable) {
    phone.disk.unreadable.add(unreadable);
    await phone.launch();
  } else if (kill) {
    phone.disk.intercept = (kind, land) => {
      if (atWrite-- > 0) {
        return land();
      }
      if (kill === 'after') {
        land();
      }
      phone.kill();
      return never();
    };
  }
}

async function runStep({phone, model, coinStore}, {kind, dice, taps, answer, fault}) {
  const {disk, sharedFiles} = phone;
  const before = disk.data();
  await inject(phone, fault);
  const [{toast}, files] = [phone.state(), sharedFiles.length];
  const input = inputOf(kind, choicesOf(dice, phone.state()));
  disk.writes = [];
  phone.answer = answer;

  // A killed action never resolves, so none is awaited.
  const errors = [];
  for (let tap = 0; tap < taps; tap++) {
    Promise.resolve(perform(kind, phone, input, coinStore)).catch((error) => errors.push(error));
  }
  await pass(kind === 'buyPack' ? 20_000 : 0);
  assert.ifError(errors[0]);

  const writes = disk.writes.length;
  const written = disk.writes.flatMap(({names}) => names);
  assert(kind === 'deleteAllData' || !written.includes(fault.unreadable), 'Unread data was overwritten');
  const offersUndo = phone.state().toast !== toast && phone.state().toast?.undo;
  disk.recover();
  if (!phone.isRunning()) {
    await phone.launch();
  } else if (fault.unreadable) {
    await phone.resume();
  }

  const exported = sharedFiles.length > files;
  noteStep(model, {kind, input, answer, before, after: disk.data(), written, exported, offersUndo});
  await checkInvariants(phone, model, coinStore);
  return writes;
}

// Plays the steps on a new phone, checking after each. Gives the number of writes that each one made.
export async function runSteps(steps) {
  const model = createModel(start);
  const coinStore = createStandInCoinStore({delay: 0});
  const phone = await launchPhone({at: '2027-03-20T08:00', data: start, coinStore, ocrEngine});
  // A duplicate id may name another pack, and must not change what a credited purchase is worth.
  const isCredited = (id) => phone.disk.data().ledger.some((line) => line.storeTransactionId === id);
  coinStore.state.subscribe(({unfinished}) =>
    unfinished
      .filter(({transactionId}) => !isCredited(transactionId))
      .forEach(({transactionId, packId}) => model.paid.set(transactionId, Number(packId.split('.').pop()))),
  );
  const writes = [];
  for (const step of steps) {
    writes.push(await runStep({phone, model, coinStore}, step));
  }
  return writes;
}
