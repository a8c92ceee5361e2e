import {limits} from '../../tables/Limits';
import {agreedValue, anyOf, blank, spansOf} from './Spans';

// OCR often reads the zero of 10, 30 or 90 as a letter.
const AMOUNT = '(?<![\\d$€£¥₩#]|\\d[.,]|no\\. ?)([1-9]o(?=\\s?len)|\\d{1,3})(?![\\d%]|[.,]\\d)';
const ADJECTIVES =
  'soft|sterile|tinted|visibility|colou?r(?:ed)?|cosmetic|daily|monthly|yearly|one.?day|disposable|toric|aspheric|' +
  'spherical|hydrophilic|uv|blocking|weiche|farbige';
const LENSES =
  '[l1i]en[sec]{1,3}|lentes?|lentill[ae]s?|c[o0]nta[ct]|silicone ?hydrogel|' +
  '[a-z]{0,8}linsen?|lenti|lenzen|cocky|cocek|soczew\\w+|عدسات|عدسة';
const NOT_ACCESSORY = '(?!(?:contact ?)?lens ?(?:case|cap|cloth|wipe|solution))';
const PIECES =
  'pcs?|pieces?|pzs?|piezas|pecas|p|pk|pack|ct|count|unidades|unid|uds?|un|unites|stuck|stk?|er[ -]?(?:pack|box)';
const PAIRS = '(?:pairs?|pares|par|paires?|paare?)(?![a-z])|[副对쌍]|ペア';
const BOX_OF =
  '(?:box|pack|caja|caixa|boite|packung|paquete) (?:of|de|con|com|mit|a)|(?:qty|quantity|contents?|inhalt):?';

const spelledAmounts = {
  one: 1,
  un: 1,
  um: 1,
  une: 1,
  ein: 1,
  two: 2,
  six: 6,
  ten: 10,
  一: 1,
  单: 1,
  한: 1,
  二: 2,
  两: 2,
  三: 3,
  五: 5,
  六: 6,
  十: 10,
  二十: 20,
  三十: 30,
};
const SPELLED = `(?<![a-z一二三四五六七八九十])(${Object.keys(spelledAmounts).join('|')})`;

// `namesLenses` is false where the same words could count anything.
const counters = [
  {
    each: 1,
    namesLenses: true,
    pattern: anyOf([
      `${AMOUNT}[\\s-]?(?:(?:${ADJECTIVES})[\\s,-]{0,2}){0,5}${NOT_ACCESSORY}(?:${LENSES})`,
      `${SPELLED} (?:(?:${ADJECTIVES}|contact) ){0,5}${NOT_ACCESSORY}lens`,
    ]),
  },
  {
    each: 1,
    namesLenses: false,
    pattern: anyOf([
      `${AMOUNT}[ -]?(?:${PIECES})(?![a-z])`,
      `${AMOUNT} ?(?:[片枚][装入]?り?|入装?|개입|개(?!월)|매입?|팩|알)`,
      `${SPELLED}片装`,
      '\\((?:unidade?|single)\\)',
      `(?:${BOX_OF}) ?${AMOUNT}(?! ?(?:${PAIRS}|box))`,
    ]),
  },
  {each: 2, namesLenses: false, pattern: anyOf([`(?:${AMOUNT}|${SPELLED})[ -]?(?:${PAIRS})`, `\\((?:${PAIRS})\\)`])},
];

// Numbers that belong to a product's name, as in "SofLens 59 contact lenses".
const MODEL_NUMBER =
  /(?:38|55|58|59|66)(?<=(?:soflens|biomedics|frequency|optima|pienage)\s?\d\d)|2(?<=(?:acuvue|purevision)\s?2)(?!\d)|1(?<=(?:total|precision) ?1)(?!\d)|30(?<=total ?30)/g;

const amountOf = (text = '1') => spelledAmounts[text] ?? Number(text.replace('o', '0'));

export function readLensCount(text) {
  const rest = blank(text, spansOf(text, MODEL_NUMBER));
  const counts = counters.flatMap(({pattern, each, namesLenses}) =>
    spansOf(rest, pattern).map((span) => ({...span, namesLenses, lenses: amountOf(span.captured) * each})),
  );
  const ofLenses = counts.filter((count) => count.namesLenses);
  const lenses = agreedValue((ofLenses.length > 0 ? ofLenses : counts).map((count) => count.lenses));
  const fits = lenses >= limits.lensesPerBox.min && lenses <= limits.lensesPerBox.max;
  return {
    fields: fits ? {lensesPerBox: lenses} : {},
    // "Contact lenses" stays in the text, where it is evidence of a lens box.
    spans: counts.map((count) => (count.namesLenses ? {...count, end: count.start + count.captured.length} : count)),
    countsLenses: ofLenses.length > 0,
  };
}
