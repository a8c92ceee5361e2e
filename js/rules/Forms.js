import Joi from 'joi';
import {colorFamilies} from '../tables/ColorFamilies';
import {lives} from '../tables/Cycles';
import {limits} from '../tables/Limits';
import {tidy} from './boxText/Fold';
import {lifeOf} from './Countdown';
import {readDateText} from './DateText';
import {tidyName} from './Names';

// Each reader turns typed text into {value} or {error}. An error's `limit` fills in its message.

const blank = {value: null};

// East Asian keyboards put ー on the minus key, and 。 and 、 on the point and comma keys.
// A space between digits stays, so that "1 2" is not taken for 12.
const plainNumber = (text) =>
  tidy(text)
    .replace(/(\d \d)| /g, '$1')
    .replace(/^ー/, '-')
    .replace(/[,٫。、]/, '.');

const numberIn = (text, pattern) => (pattern.test(plainNumber(text)) ? parseFloat(plainNumber(text)) : NaN);

const within = (value, limit, error) => (value >= limit.min && value <= limit.max ? {value} : {error, limit});

const atMost = (text, limit) => ([...text].length <= limit.max ? {value: text} : {error: 'tooLong', limit});

const optional = (read) => (text) => (text.trim() === '' ? blank : read(text.trim()));

const name = (error) => (text) => (tidyName(text) === '' ? {error} : atMost(tidyName(text), limits.name));

const wholeNumber = (limit) => (text) => within(numberIn(text, /^\d+(\.0{0,2})?$/), limit, 'wholeNumber');

const millimeters = (limit) => optional((text) => within(numberIn(text, /^\d+(\.\d*)?(mm)?$/i), limit, 'millimeters'));

export const readPower = optional((text) => {
  const plain = plainNumber(text);
  if (/^(plano|pl|[±+-]?(0+\.?0*|\.0+)(d|度)?)$/i.test(plain)) {
    return {value: 0};
  }
  const typed = numberIn(text, /^[+-]?(\d+\.?\d*|\.\d+)(d|度)?$/i);
  // Prescriptions are often written without the point: -250 is -2.50, and -25 is -0.25.
  const power = /^[+-]?(\d{3,}|25|50|75)(d|度)?$/i.test(plain) ? typed / 100 : typed;
  const read = within(power % limits.power.step === 0 ? power : NaN, limits.power, 'power');
  return read.value && !/^[+-]/.test(plain) ? {error: 'powerSign'} : read;
});

const readExpiry = optional((text) => {
  const {day, problem} = readDateText(text);
  return problem ? {error: problem} : {value: day};
});

const pastDay = (today) => (text) => {
  const {day, monthOnly, problem} = readDateText(text);
  const error = problem ?? (monthOnly ? 'monthOnly' : day > today && 'future');
  return error ? {error} : {value: day};
};

// `messages` is the wording for each error, as text or as a function of the limit.
function schemaOf(readers, messages) {
  const field = (read) =>
    Joi.any().custom((text, helpers) => {
      const {value, error, limit} = read(text);
      return error ? helpers.message(limit ? messages[error](limit) : messages[error]) : value;
    });
  return Joi.object(Object.fromEntries(Object.entries(readers).map(([key, read]) => [key, field(read)])));
}

const choice = (choices, error) => (value) => (choices.includes(value) ? {value} : {error});

export const productSchema = (messages) =>
  schemaOf(
    {
      brand: name('brand'),
      colorName: name('colorName'),
      life: choice(Object.keys(lives), 'life'),
      lensesPerBox: wholeNumber(limits.lensesPerBox),
      sealedBoxes: wholeNumber(limits.sealedBoxes),
      looseLenses: (text) => wholeNumber(limits.looseLenses)(text.trim() || '0'),
      lowStockThreshold: wholeNumber(limits.lowStockThreshold),
      boxExpiry: readExpiry,
      powerRight: readPower,
      powerLeft: readPower,
      baseCurve: millimeters(limits.baseCurve),
      diameter: millimeters(limits.diameter),
      notes: optional((text) => atMost(text, limits.notes)),
    },
    messages,
  ).keys({colorFamily: Joi.valid(...colorFamilies)});

export const restockSchema = (messages) =>
  schemaOf({boxes: wholeNumber(limits.newBoxes), boxExpiry: readExpiry}, messages);

export const expirySchema = (messages) => schemaOf({boxExpiry: readExpiry}, messages);

export const openingSchema = (messages, today) => schemaOf({openedAt: pastDay(today)}, messages).unknown();

const newProduct = {
  brand: null,
  colorName: null,
  colorFamily: 'other',
  lensesPerBox: 2,
  sealedBoxes: 1,
  looseLenses: 0,
  lowStockThreshold: 1,
  boxExpiry: null,
  powerRight: null,
  powerLeft: null,
  baseCurve: null,
  diameter: null,
  notes: null,
};

// The form's text for a product, or for some of its fields.
export function formValuesOf(known, writePower) {
  const texts = Object.entries(newProduct).map(([key, fallback]) => {
    const value = known[key] ?? fallback;
    return [key, value !== null && key.startsWith('power') ? writePower(value) : String(value ?? '')];
  });
  return {...Object.fromEntries(texts), life: lifeOf(known) ?? ''};
}

export const productFieldsOf = ({life, ...fields}) => ({...fields, ...lives[life]});

// A box states one power, which stands for both eyes until the wearer says otherwise.
export const productFieldsOfBox = ({power, ...fields}) =>
  power === undefined ? fields : {...fields, powerRight: power, powerLeft: power};
