import fc from 'fast-check';
import {formValuesOf, productFieldsOf, productFieldsOfBox, productSchema} from '../../Forms';
import {fold, tidy} from '../Fold';
import {readBoxText} from '..';

const refused = () => 'refused';
const schema = productSchema({tooLong: refused, wholeNumber: refused, power: refused, millimeters: refused});

// What the form saves when the wearer fills in only the required fields that the box left blank.
function savedFrom(fields) {
  const typed = {brand: 'Typed', colorName: 'Typed', cycle: 'daily'};
  const {value, error} = schema.validate(
    formValuesOf({...typed, ...fields}, (power) => `${power > 0 ? '+' : ''}${power}`),
  );
  return error ?? productFieldsOf(value);
}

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

test('any text gives only fields that the form saves unchanged', () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom('', 'contact lenses'), (lines, lastLine) => {
      const fields = productFieldsOfBox(readBoxText([...lines, lastLine]));
      Object.keys(fields).forEach((field) => seen.add(field));
      expect(savedFrom(fields)).toMatchObject(fields);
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
