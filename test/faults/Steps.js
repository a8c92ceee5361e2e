/* eslint-env jest */

import fc from 'fast-check';
import {dayFrom, productFields} from '../fakes/Records';
import {setZone} from '../fakes/Zone';

const HOUR = 3_600_000;
const zones = ['UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'America/Santiago', 'Europe/Berlin', 'Pacific/Kiritimati'];
const lives = [
  ['daily', null],
  ['daily', null],
  ['monthly', 14],
  ['monthly', null],
  ['yearly', 90],
  ['yearly', 180],
  ['yearly', null],
].map(([cycle, replaceAfterDays]) => ({cycle, replaceAfterDays}));

// Turns a step's dice into choices among what the wearer sees.
export function choicesOf(dice, state) {
  let thrown = 0;
  const pick = (options) => options[dice[thrown++ % dice.length] % options.length];
  const day = (offsets) => dayFrom(state.today, pick(offsets));
  return {
    pick,
    day,
    state,
    expiry: () => pick([null, day([-3, 0, 4, 25, 70, 400, 900]), day([200, 600])]),
    productId: pick(state.products)?.id ?? 'none',
    pairId: pick(state.pairs.filter((pair) => pair.status !== 'discarded'))?.id,
  };
}

const stockOf = (pick) => ({
  lensesPerBox: pick([1, 2, 3, 6, 30]),
  sealedBoxes: pick([0, 1, 2, 5, 98]),
  looseLenses: pick([0, 0, 1, 4]),
});

// Each action's input, made from the choices.
const inputs = {
  add: ({pick, expiry, state}) => {
    const scan = pick(state.scans);
    const look = {colorName: pick(['Fern', 'Ash', '蜂蜜']), photoUri: scan?.photoUri ?? null};
    const powers = {powerRight: -1, powerLeft: pick([-1, -1, -2])};
    const fields = productFields({...look, ...powers, ...pick(lives), ...stockOf(pick), boxExpiry: expiry()});
    return {fields, scanId: scan?.id, newPhoto: pick([undefined, 'photo'])};
  },
  edit: ({pick, expiry, productId}) => ({
    productId,
    fields: pick([
      pick(lives),
      pick(lives),
      stockOf(pick),
      {boxExpiry: expiry()},
      {colorName: 'Moss'},
      {photoUri: null},
    ]),
    newPhoto: pick([undefined, undefined, 'photo']),
  }),
  deleteProduct: ({productId}) => ({id: productId}),
  restock: ({pick, expiry, productId, state}) => ({
    productId,
    boxes: pick([1, 3]),
    boxExpiry: expiry(),
    scanId: pick(state.scans)?.id,
  }),
  setNextExpiry: ({expiry, productId}) => ({productId, boxExpiry: expiry()}),
  setPutAway: ({pick, productId}) => ({productId, putAway: pick([true, false])}),
  openPair: ({pick, day, productId}) => ({
    productId,
    source: pick(['sealedBox', 'nextInStock', 'alreadyOpen']),
    openedAt: pick([undefined, day([-40, -12, -1, 1])]),
  }),
  replacePair: ({pairId}) => ({pairId}),
  replaceLens: ({pairId}) => ({pairId}),
  discardPair: ({pairId}) => ({pairId}),
  wearPair: ({pairId}) => ({pairId}),
  discardExpired: ({productId}) => ({productId}),
  wearToday: ({productId}) => ({productId}),
  wearOnDay: ({day, productId}) => ({productId, day: day([-35, -2, -1, 0, 1])}),
  removeWear: ({pick, state}) => {
    const entry = pick(state.wear);
    return {productId: entry?.productId, day: entry?.wornOn};
  },
  undo: ({state}) => state.toast?.id ?? 0,
  buyPack: ({pick}) => `app.limbal.coins.${pick([5, 5, 15, 40])}`,
  scanBox: ({pick}) => pick(['box', 'box', 'blank']),
  dropScan: ({pick, state}) => ({scanId: pick(state.scans)?.id}),
  generateReview: ({pick, state}) => ({month: (pick(state.wear)?.wornOn ?? state.today).slice(0, 7)}),
  changeSettings: ({pick}) =>
    pick([
      {reminderTime: pick(['00:00', '02:30', '09:00', '23:59'])},
      {notificationsOn: pick([true, true, false])},
      {caseReminderOn: pick([true, false])},
    ]),
  replaceCase: () => undefined,
  deleteAllData: () => undefined,
  export: () => undefined,
  restore: () => undefined,
  moveClock: ({pick}) => pick([-800, -30, -2, 1, 9, 24, 24, 150, 760, 4400]) * HOUR,
  moveZone: ({pick}) => pick(zones),
  steerStore: ({pick}) =>
    pick(['confirm', 'confirm', 'duplicate', 'pending', 'refuse', 'offline', 'cancelled', 'late']),
  relaunch: () => undefined,
};

// Steps that are more than a call to the action of the same name.
const performers = {
  add: ({actions}, input) => actions.saveProduct(input),
  edit: ({actions}, input) => actions.saveProduct(input),
  scanBox: ({actions}, uri) => actions.scanBox(uri, new AbortController().signal),
  export: (phone) => phone.exportText(),
  restore: (phone) => phone.restore(phone.sharedFiles.at(-1)?.text ?? ''),
  moveClock: (phone, milliseconds) => phone.resume(Date.now() + milliseconds),
  moveZone(phone, zone) {
    setZone(zone);
    return phone.resume();
  },
  steerStore(phone, outcome, coinStore) {
    coinStore.approvePending();
    coinStore.setOutcome(outcome);
  },
  relaunch: (phone) => phone.kill(),
};

export const kinds = Object.keys(inputs);

export const inputOf = (kind, choices) => inputs[kind](choices);

export const perform = (kind, phone, input, coinStore) =>
  performers[kind] ? performers[kind](phone, input, coinStore) : phone.actions[kind](input);

const weights = {
  openPair: 10,
  wearToday: 8,
  wearOnDay: 8,
  undo: 14,
  moveClock: 10,
  edit: 12,
  buyPack: 8,
  deleteProduct: 2,
  deleteAllData: 1,
};
const weighted = (choices) => fc.constantFrom(...choices.flatMap(([choice, weight]) => Array(weight).fill(choice)));

const anyFault = fc.oneof(
  fc.record({failWrites: fc.constantFrom('store', 'store', 'addPhoto')}),
  fc.record({unreadable: fc.constantFrom('products', 'pairs', 'wear', 'ledger', 'reviews', 'scans', 'settings')}),
  fc.record({kill: fc.constantFrom('before', 'after'), atWrite: fc.constantFrom(0, 0, 0, 1, 2)}),
);

export const anyStep = fc.noBias(
  fc.record({
    kind: weighted(kinds.map((kind) => [kind, weights[kind] ?? 4])),
    dice: fc.noShrink(fc.array(fc.nat(9999), {minLength: 16, maxLength: 16})),
    taps: fc.constantFrom(1, 1, 2),
    answer: fc.constantFrom(true, true, true, false, null),
    fault: fc.oneof({arbitrary: fc.constant({}), weight: 3}, anyFault),
  }),
);
