import fc from 'fast-check';
import {colorFamilies} from '../../../tables/ColorFamilies';
import {lives} from '../../../tables/Cycles';
import {limits} from '../../../tables/Limits';
import {readDateText} from '../../DateText';
import {fold, tidy} from '../Fold';
import {readBoxText} from '..';

const within = ({min, max}, value) => typeof value === 'number' && value >= min && value <= max;
const isName = (text) => text === text.trim() && !text.includes('\n') && within(limits.name, text.length);
const accepts = {
  brand: isName,
  colorName: isName,
  colorFamily: (family) => colorFamilies.includes(family),
  cycle: (cycle) => Object.values(lives).some((life) => life.cycle === cycle),
  replaceAfterDays: (days, {cycle}) =>
    days > 0 && Object.values(lives).some((life) => life.cycle === cycle && life.replaceAfterDays === days),
  lensesPerBox: (count) => Number.isInteger(count) && within(limits.lensesPerBox, count),
  boxExpiry: (day) => readDateText(day).day === day,
  power: (power) => within(limits.power, power) && power % limits.power.step === 0 && !Object.is(power, -0),
  baseCurve: (curve) => within(limits.baseCurve, curve),
  diameter: (diameter) => within(limits.diameter, diameter),
};

const boxWords =
  'Acuvue,Bella,海昌,Glow,Hazel,Gray,棕,ブルー,Monthly,半年抛,day,months,lenses,片装,pairs,EXP,MFG,(17),Mar,PWR,BC,DIA,度,Color:,Brand:,with,constructor,-,+,/,.,(,#,&'.split(
    ',',
  );
const piece = fc.oneof(
  {weight: 4, arbitrary: fc.constantFrom(...boxWords)},
  fc.nat(120).map(String),
  fc.nat(999999).map(String),
  fc.integer({min: -800, max: 800}).map((twentieths) => (twentieths / 20).toFixed(2)),
  fc.tuple(fc.integer({min: 1990, max: 2110}), fc.nat(14), fc.nat(33)).map((parts) => parts.join('-')),
  fc.string({unit: 'binary'}),
  fc.string({unit: fc.constantFrom(...'aéİßアー가灰ي'), maxLength: 80, size: 'max'}),
);
const line = fc
  .tuple(fc.array(piece, {maxLength: 6}), fc.constantFrom(' ', ''))
  .map(([pieces, gap]) => pieces.join(gap));

test('any text gives only fields that the form accepts', () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom('', 'contact lenses'), (lines, lastLine) => {
      const fields = readBoxText([...lines, lastLine]);
      Object.keys(fields).forEach((field) => seen.add(field));
      expect(Object.entries(fields).filter(([field, value]) => !accepts[field](value, fields))).toEqual([]);
    }),
    {seed: 1, numRuns: 1500},
  );
  expect(seen.size).toBeGreaterThanOrEqual(8);
});

test('random characters give no field', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.string({unit: 'binary'}))), (lines) => {
      expect(readBoxText(lines)).toEqual({});
    }),
    {seed: 2, numRuns: 300},
  );
});

test('folding keeps every character in its place', () => {
  const text = tidy(Array.from({length: 0x10000}, (_, code) => String.fromCharCode(code)).join(' '));
  expect(fold(text).length).toBe(text.length);
});

test('reads only the top of a page of print', () => {
  const print = Array(5000).fill('the quick onward march of unrelated words');
  expect(readBoxText(['Biofinity', ...print, 'Monthly'])).toEqual({brand: 'Biofinity'});
  expect(readBoxText([`Biofinity ${print.join(' ')} Monthly`])).toEqual({brand: 'Biofinity'});
});
