import assert from 'assert';
import {dayFrom} from '../fakes/Records';

// The test's own bookkeeping. It uses none of the app's rules.

export const lifeOf = ({cycle, replaceAfterDays}) => replaceAfterDays ?? {daily: 0, monthly: 30, yearly: 365}[cycle];

export const stockOf = (product) => product.sealedBoxes * product.lensesPerBox + product.looseLenses;

export const byId = (records, id) => records.find((record) => record.id === id);

const earliest = (...days) => days.filter(Boolean).sort()[0];

const copyOf = (value) => JSON.parse(JSON.stringify(value));

const tableOf = (records, valueOf) => Object.fromEntries(records.map((record) => [record.id, valueOf(record)]));

export const createModel = ({products, pairs, ledger}) => ({
  // By product: the lenses brought home, less those lost. By pair: the lenses it took, and its last safe day.
  books: {
    owned: tableOf(products, stockOf),
    took: tableOf(pairs, () => 0),
    lastDay: tableOf(pairs, (pair) => pair.discardBy),
  },
  // The coins in each purchase that the store confirmed, by transaction id.
  paid: new Map(ledger.map((line) => [line.storeTransactionId, line.delta])),
  spent: 0,
  undo: null,
  backup: null,
});

function noteNewPair({took, lastDay}, pair, {input, before}) {
  const product = byId(before.products, pair.productId);
  const fromStock = input.source !== 'alreadyOpen' && (product.sealedBoxes > 0 || product.looseLenses >= 2);
  took[pair.id] = fromStock ? Math.min(2, stockOf(product)) : 0;
  lastDay[pair.id] = earliest(dayFrom(pair.openedAt, lifeOf(product)), product.boxExpiry);
}

function noteEdit({owned, lastDay}, {input: {productId, fields}, answer, before, after}) {
  const old = byId(before.products, productId);
  const edited = {...old, ...fields};
  owned[productId] += stockOf(edited) - stockOf(old);
  for (const pair of after.pairs.filter((each) => each.productId === productId && !each.discardedAt)) {
    const cap = earliest(
      dayFrom(pair.openedAt, lifeOf(edited)),
      edited.boxExpiry !== old.boxExpiry && edited.boxExpiry,
    );
    const extended = answer && pair.discardBy > lastDay[pair.id];
    lastDay[pair.id] = earliest(cap, extended ? pair.discardBy : lastDay[pair.id]);
  }
}

// What each step means for the books once it has written the products.
const effects = {
  add: ({owned}, {input, after}) => (owned[after.products.at(-1).id] = stockOf(input.fields)),
  edit: noteEdit,
  restock: ({owned}, {input: {productId, boxes}, before}) =>
    (owned[productId] += boxes * byId(before.products, productId).lensesPerBox),
  replaceLens({owned, lastDay}, {input: {pairId}, before}) {
    const product = byId(before.products, byId(before.pairs, pairId).productId);
    owned[product.id] -= 1;
    lastDay[pairId] = earliest(lastDay[pairId], product.boxExpiry);
  },
};

// The data without what the passing of time changes.
const shelfOf = ({products, pairs, wear}) => ({
  products: products.map((product) => ({...product, updatedAt: null, photoUri: Boolean(product.photoUri)})),
  pairs: pairs.map((pair) => ({...pair, status: pair.status === 'discarded'})),
  wear,
});

const mayRemove = {
  products: ['deleteProduct'],
  pairs: ['deleteProduct', 'removeWear'],
  wear: ['deleteProduct', 'removeWear'],
  reviews: [],
  scans: ['add', 'restock', 'dropScan'],
};

function checkNothingLostOrDoubled({kind, before, after}) {
  for (const [name, removers] of Object.entries(mayRemove)) {
    const kept = before[name].every(({id}) => byId(after[name], id));
    assert(kept || kind === 'deleteAllData' || removers.includes(kind), `${kind} lost ${name}`);
    assert(after[name].length <= before[name].length + 1, `${kind} doubled ${name}`);
  }
  const revived = after.pairs.some((pair) => pair.status !== 'discarded' && byId(before.pairs, pair.id)?.discardedAt);
  assert(!revived, `${kind} revived a discarded pair`);
}

// `step` has the data `before` and `after` it, and `written`, the keys that it wrote.
export function noteStep(model, step) {
  const {kind, before, after, written, exported, offersUndo} = step;
  const goesBackTo = {undo: model.undo, restore: model.backup}[kind];
  if (goesBackTo) {
    if (['products', 'pairs', 'wear'].some((key) => written.includes(key))) {
      assert.deepStrictEqual(shelfOf(after), shelfOf(goesBackTo.data));
      model.books = copyOf(goesBackTo.books);
    }
    return;
  }
  if (exported || offersUndo) {
    model[exported ? 'backup' : 'undo'] = {data: before, books: copyOf(model.books)};
  }

  checkNothingLostOrDoubled(step);
  const added = (name) => after[name].filter(({id}) => !byId(before[name], id));
  added('pairs').forEach((pair) => noteNewPair(model.books, pair, step));
  model.spent += added('scans').length + 3 * added('reviews').length;
  if (written.includes('products')) {
    effects[kind]?.(model.books, step);
  }
}
