import {lifeOf} from '../rules/Countdown';
import {isDay} from '../rules/Days';
import {defaultSettings} from '../rules/Settings';
import {colorFamilies} from '../tables/ColorFamilies';
import {cycles} from '../tables/Cycles';
import {limits} from '../tables/Limits';

// Plain checks, because they run on every record at launch and joi takes fifty times as long on Hermes.

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const text = (value) => typeof value === 'string';
const name = (value) => text(value) && value !== '';
const flag = (value) => typeof value === 'boolean';
const number = (value) => Number.isFinite(value);
const count = (value) => Number.isSafeInteger(value) && value >= 0;
const instant = (value) => text(value) && !Number.isNaN(Date.parse(value));
const within =
  ({min, max}) =>
  (value) =>
    count(value) && value >= min && value <= max;
const matching = (pattern) => (value) => text(value) && pattern.test(value);
const oneOf = (choices) => (value) => choices.includes(value);
const maybe = (check) => (value) => value === null || value === undefined || check(value);
const listOf = (check) => (value) => Array.isArray(value) && value.every(check);

function shape(fields) {
  const [keys, checks] = [Object.keys(fields), Object.values(fields)];
  return (value) => isObject(value) && keys.every((key, index) => checks[index](value[key]));
}

// Far enough from year 0 and year 9999 that adding a cycle still gives a four-digit year.
const day = (value) => isDay(value) && value > '1900' && value < '3000';
const family = oneOf(colorFamilies);
const photoName = maybe(matching(/^[\w-]+\.jpg$/));
const lens = {productId: name, brand: name, colorName: name, colorFamily: maybe(family)};
const hasLife = (value) => lifeOf(value) !== undefined;

const product = shape({
  id: name,
  brand: name,
  colorName: name,
  colorFamily: family,
  cycle: oneOf(Object.keys(cycles)),
  lensesPerBox: within(limits.lensesPerBox),
  sealedBoxes: count,
  looseLenses: count,
  boxExpiry: maybe(day),
  mixedExpiry: maybe(
    shape({boxes: count, later: listOf(shape({day: (value) => value === null || day(value), boxes: count}))}),
  ),
  lowStockThreshold: within(limits.lowStockThreshold),
  powerRight: maybe(number),
  powerLeft: maybe(number),
  baseCurve: maybe(number),
  diameter: maybe(number),
  photoUri: photoName,
  notes: maybe(text),
  putAway: flag,
  createdAt: instant,
  updatedAt: instant,
});

const boxFields = shape({
  brand: maybe(name),
  colorName: maybe(name),
  colorFamily: maybe(family),
  lensesPerBox: maybe(count),
  boxExpiry: maybe(day),
  power: maybe(number),
  baseCurve: maybe(number),
  diameter: maybe(number),
});

const status = oneOf(['active', 'expired', 'discarded']);
const maybeDay = maybe(day);
const upToTwo = oneOf([0, 1, 2]);
const draw = maybe(({boxes, lenses}) => upToTwo(boxes) && upToTwo(lenses));

// Pairs and wear run to thousands, and naming their fields is much quicker than walking a shape.
const isPair = (pair) =>
  name(pair?.id) &&
  name(pair.productId) &&
  day(pair.openedAt) &&
  day(pair.discardBy) &&
  status(pair.status) &&
  maybeDay(pair.discardedAt) &&
  maybeDay(pair.ownExpiry) &&
  draw(pair.took);

const isWear = (entry) => name(entry?.id) && name(entry.pairId) && name(entry.productId) && day(entry.wornOn);

const schemas = {
  products: {
    isSound: (record) => product(record) && hasLife(record),
    defaults: {
      colorFamily: 'other',
      replaceAfterDays: null,
      looseLenses: 0,
      boxExpiry: null,
      mixedExpiry: null,
      lowStockThreshold: 1,
      powerRight: null,
      powerLeft: null,
      baseCurve: null,
      diameter: null,
      photoUri: null,
      notes: null,
      putAway: false,
    },
  },
  pairs: {
    isSound: isPair,
    defaults: {discardedAt: null},
  },
  wear: {
    isSound: isWear,
    defaults: {},
  },
  ledger: {
    isSound: shape({
      id: name,
      delta: Number.isSafeInteger,
      reason: oneOf(['purchase', 'smart_parse', 'review']),
      storeTransactionId: maybe(name),
      createdAt: instant,
    }),
    defaults: {storeTransactionId: null},
  },
  reviews: {
    isSound: shape({
      id: name,
      month: (value) => text(value) && day(`${value}-01`),
      generatedAt: instant,
      rows: (rows) => listOf(shape({...lens, days: within({min: 1, max: 31})}))(rows) && rows.length > 0,
      topBrand: name,
      topColorFamily: family,
      daysWorn: count,
      daysWornBefore: count,
      unworn: listOf(shape({...lens, pairs: count})),
    }),
    defaults: {daysWornBefore: 0, unworn: []},
  },
  scans: {
    isSound: shape({id: name, fields: boxFields, photoUri: photoName}),
    defaults: {photoUri: null},
  },
  settings: {
    isSound: shape({
      reminderTime: matching(/^(?:[01]\d|2[0-3]):[0-5]\d$/),
      notificationsOn: flag,
      caseReminderOn: flag,
      caseReplacedOn: maybe(day),
      askedToNotify: flag,
    }),
    defaults: defaultSettings,
  },
};

export const collectionNames = Object.keys(schemas);

export const emptyCollection = (collection) => (collection === 'settings' ? defaultSettings : []);

export const emptyCollections = (names) => Object.fromEntries(names.map((each) => [each, emptyCollection(each)]));

// One bad setting goes back to its default and does not cost the others.
function checkSettings(stored) {
  const {isSound, defaults} = schemas.settings;
  const given = Object.keys(defaults).filter((key) => stored?.[key] !== undefined);
  const sound = given.filter((key) => isSound({...defaults, [key]: stored[key]}));
  return {
    value: {...defaults, ...Object.fromEntries(sound.map((key) => [key, stored[key]]))},
    whole: isObject(stored) && sound.length === given.length,
  };
}

// Gives the sound records, with defaults for missing optional fields, and whether nothing was left out.
export function checkCollection(collection, stored) {
  if (collection === 'settings') {
    return checkSettings(stored);
  }
  if (!Array.isArray(stored)) {
    return {value: [], whole: false};
  }
  const {isSound, defaults} = schemas[collection];
  const optional = Object.keys(defaults);
  const complete = (record) =>
    isObject(record) && optional.some((key) => record[key] === undefined) ? {...defaults, ...record} : record;
  const value = (optional.length > 0 ? stored.map(complete) : stored).filter(isSound);
  return {value, whole: value.length === stored.length};
}
