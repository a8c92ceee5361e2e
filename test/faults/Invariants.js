import assert from 'assert';
import {selectBalance, selectCards} from '../../js/state/Selectors';
import {collectionsOf, dayFrom} from '../fakes/Records';
import {byId, lifeOf, stockOf} from './Model';

// The selectors stand for what the screens show. Every expected value comes from the model.

const warningDays = {0: 0, 14: 3, 30: 5, 90: 15, 180: 30, 365: 30};

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const openOf = (pairs) => pairs.filter((pair) => pair.status !== 'discarded');
const localToday = () => new Date(Date.now() - new Date().getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

function lensesAreConserved({products, pairs}, {books: {owned, took}}) {
  for (const product of products) {
    const used = sum(pairs.filter((pair) => pair.productId === product.id).map((pair) => took[pair.id]));
    assert.strictEqual(stockOf(product) + used, owned[product.id], 'Lenses appeared or vanished');
    assert(product.sealedBoxes >= 0 && product.looseLenses >= 0, 'Stock is negative');
  }
}

function nothingIsOrphaned({products, pairs, wear, scans}, disk) {
  pairs.forEach((pair) => assert(byId(products, pair.productId), 'A pair has no product'));
  wear.forEach((entry) => assert(byId(pairs, entry.pairId)?.productId === entry.productId, 'Wear has no pair'));
  assert(new Set(wear.map((entry) => entry.pairId + entry.wornOn)).size === wear.length, 'A day is logged twice');
  const named = [...products, ...scans].map((record) => record.photoUri).filter(Boolean);
  assert.deepStrictEqual([...disk.photos.keys()].sort(), named.sort());
}

function coinsAddUp({ledger}, {paid, spent}, state, unfinished) {
  let bought = 0;
  for (const [id, coins] of paid) {
    const lines = ledger.filter((line) => line.storeTransactionId === id).length;
    const stillToCome = lines === 0 && unfinished.some(({transactionId}) => transactionId === id);
    assert(lines === 1 || stillToCome, `A purchase counts ${lines} times`);
    bought += lines * coins;
  }
  assert.deepStrictEqual([selectBalance(state), sum(ledger.map(({delta}) => delta))], [bought - spent, bought - spent]);
  assert(bought >= spent, 'The balance is negative');
}

function noExpiredPairLooksSafe({pairs}, {books: {lastDay}}, state) {
  const today = localToday();
  assert.strictEqual(state.today, today);
  pairs.forEach((pair) => assert.strictEqual(pair.discardBy, lastDay[pair.id]));
  for (const card of selectCards(state)) {
    const days = openOf(pairs).flatMap((pair) => (pair.productId === card.product.id ? [lastDay[pair.id]] : []));
    assert.deepStrictEqual(
      {expired: card.standing === 'expired' && card.alert === 'expired' && !card.putAway, usable: card.openNow},
      {expired: days.some((day) => day < today), usable: days.some((day) => day >= today)},
    );
  }
}

function remindersMatchThePlan({products, pairs, settings}, scheduled) {
  const dues = openOf(pairs).flatMap(({productId, openedAt, discardBy}) => {
    const product = byId(products, productId);
    const [, soon] = [openedAt, dayFrom(discardBy, -warningDays[lifeOf(product)])].sort();
    return [soon, discardBy].filter((day) => day <= discardBy).map((day) => ({day, name: product.colorName}));
  });
  if (settings.caseReminderOn) {
    dues.push({day: dayFrom(settings.caseReplacedOn, 90), name: 'lens case'});
  }
  const timeOf = ({day}) => new Date(`${day}T${settings.reminderTime}`).getTime();
  const inOrder = (times) => [...times].sort((a, b) => a - b);
  const ahead = inOrder(new Set(dues.map(timeOf))).filter((at) => settings.notificationsOn && at > Date.now());
  assert.deepStrictEqual(inOrder(scheduled.map(({at}) => at)), ahead.slice(0, 50));
  for (const {at, body} of scheduled) {
    dues.forEach((due) => assert(timeOf(due) !== at || body.includes(due.name), `A reminder leaves out ${due.name}`));
  }
}

export async function checkInvariants(phone, model, coinStore) {
  const [data, state] = [phone.disk.data(), phone.state()];
  assert.deepStrictEqual(collectionsOf(state), data);
  assert(![...phone.disk.values.keys()].some((key) => key.startsWith('setAside')), 'The app wrote damaged data');
  lensesAreConserved(data, model);
  nothingIsOrphaned(data, phone.disk);
  coinsAddUp(data, model, state, coinStore.state.getState().unfinished);
  noExpiredPairLooksSafe(data, model, state);
  remindersMatchThePlan(data, await phone.notifier.scheduled());
}
