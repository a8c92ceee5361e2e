import {productFields, today} from '../../../test/fakes/Records';
import {expirySchema, formValuesOf, openingSchema, productFieldsOf, productSchema, restockSchema} from '../Forms';

const plain = ['brand', 'colorName', 'life', 'powerSign', 'invalid', 'ambiguous', 'monthOnly', 'future'];
const withLimit = ['tooLong', 'wholeNumber', 'power', 'millimeters'];
const messages = Object.fromEntries([...plain.map((key) => [key, key]), ...withLimit.map((key) => [key, () => key])]);
const writePower = (power) => `${power > 0 ? '+' : ''}${power.toFixed(2)}`;

function read(schema, typed) {
  const {value, error} = schema.validate(typed);
  return error ? `${error.details[0].path}: ${error.message}` : value;
}
const readProduct = (typed) => read(productSchema(messages), {...formValuesOf(productFields()), ...typed});

test('a new form starts at 2 lenses per box, 1 box, threshold 1 and no cycle', () => {
  expect(formValuesOf({})).toMatchObject({lensesPerBox: '2', sealedBoxes: '1', lowStockThreshold: '1', life: ''});
});

test.each([
  ['brand', 'Air Optix', ['  Air   Optix ', 'Air\u3000Optix', 'Air\u00a0Optix\n']],
  ['colorName', '🌙'.repeat(60), ['🌙'.repeat(60)]],
  ['lensesPerBox', 90, ['90', ' 90 ', '９０', '٩٠', '090', '90.0', '90,00']],
  ['lensesPerBox', 1, ['1']],
  ['sealedBoxes', 0, ['0', '０']],
  ['sealedBoxes', 99, ['99']],
  ['looseLenses', 0, ['', ' ']],
  ['lowStockThreshold', 10, ['10']],
  ['powerLeft', -2.5, ['-2.5', '-2,50', '−2.50', '– 2.50', '－２．５０', '-2.50 D', '-250', '-250度', '-2, 50']],
  ['powerLeft', -2.5, ['ー2.50', 'ｰ２。５', '-2、50']],
  ['powerLeft', -0.25, ['-.25', '-0,25', '-025', '-25', '-25度']],
  ['powerLeft', -25, ['-25.00', '-2500']],
  ['powerLeft', -10, ['-10', '-10.00', '-1000']],
  ['powerRight', 1.75, ['+1.75', '＋1,75']],
  ['powerRight', 0, ['0', '0,00', '±0.00', '-0.00', 'Plano', 'PL', '-0.00 D', '± 0.00', '±0.00D']],
  ['powerRight', null, ['', '  ']],
  ['baseCurve', 8.6, ['8.6', '8,6', '８．６', '8.60 mm', '8。6', '٨٫٦']],
  ['diameter', 14, ['14', '14.0MM', '14㎜']],
  ['boxExpiry', '2028-02-29', ['2028-02', '02/2028', ' 2028/2/29 ', '２０２８年２月', '29.02.2028']],
  ['boxExpiry', '2020-01-31', ['2020-01']],
  ['boxExpiry', null, ['', ' ']],
  ['notes', 'one\ntwo', [' one\ntwo\n']],
  ['notes', 'n'.repeat(500), ['n'.repeat(500)]],
])('%s is read as typed (%#)', (field, value, texts) => {
  expect(texts.map((text) => [text, readProduct({[field]: text})[field]])).toEqual(texts.map((text) => [text, value]));
});

test.each([
  ['brand', 'brand', ['', '   ', '\u200b', '\u200f ']],
  ['colorName', 'colorName', ['']],
  ['brand', 'tooLong', ['b'.repeat(61)]],
  ['notes', 'tooLong', ['n'.repeat(501)]],
  ['life', 'life', ['', 'weekly']],
  ['lensesPerBox', 'wholeNumber', ['', '0', '91', '2.5', '2,5', 'two', '1e1', '0x10']],
  ['sealedBoxes', 'wholeNumber', ['-1', '−1', '100', '1 2', '1½']],
  ['looseLenses', 'wholeNumber', ['1,000', '1.000']],
  ['lowStockThreshold', 'wholeNumber', ['11']],
  ['powerLeft', 'power', ['-2.3', '-31', '--2', '-', '-2 5', '-50.00', '-2.50/-3.00']],
  ['powerLeft', 'powerSign', ['2.50', '250']],
  ['baseCurve', 'millimeters', ['86', '14.2', '-8.6']],
  ['boxExpiry', 'invalid', ['2027-02-30', '2027-13', 'soon']],
  ['boxExpiry', 'ambiguous', ['01/02/2028']],
])('%s gives the error "%s" (%#)', (field, error, texts) => {
  const results = texts.map((text) => readProduct({[field]: text}));
  expect(results.map((result) => result[field] ?? result)).toEqual(texts.map(() => `${field}: ${error}`));
});

test.each([
  ['daily', 'daily', null],
  ['twoWeeks', 'monthly', 14],
  ['monthly', 'monthly', null],
  ['threeMonths', 'yearly', 90],
  ['sixMonths', 'yearly', 180],
  ['yearly', 'yearly', null],
])('a product that lasts %s goes through the form unchanged', (life, cycle, replaceAfterDays) => {
  const fields = productFields({cycle, replaceAfterDays, powerRight: 0, powerLeft: 1.25, boxExpiry: '2028-03-04'});
  const typed = formValuesOf(fields, writePower);
  expect(typed.life).toBe(life);
  expect({...productFieldsOf(readProduct(typed)), photoUri: null}).toEqual(fields);
});

test.each([
  [{openedAt: today}, {openedAt: today}, openingSchema],
  [{openedAt: '２０２７/1/9'}, {openedAt: '2027-01-09'}, openingSchema],
  [{openedAt: '2027-01-11'}, 'openedAt: future', openingSchema],
  [{openedAt: '2026-12'}, 'openedAt: monthOnly', openingSchema],
  [{openedAt: ''}, 'openedAt: invalid', openingSchema],
  [{boxes: ' ３', boxExpiry: '2029-04'}, {boxes: 3, boxExpiry: '2029-04-30'}, restockSchema],
  [{boxes: '0', boxExpiry: ''}, 'boxes: wholeNumber', restockSchema],
  [{boxExpiry: ''}, {boxExpiry: null}, expirySchema],
])('a sheet reads %j as %j', (typed, result, schemaOf) => {
  expect(read(schemaOf(messages, today), typed)).toEqual(result);
});
