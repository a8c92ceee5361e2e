import {limits} from '../../tables/Limits';
import {agreedValue, anyOf, blank, spansOf} from './Spans';

const GAP = '(?: ?\\([^\\d()\\n]{1,12}\\))?[\\s.:=/)\\]】]{0,4}';
const labeled = (labels, value) => `(?<![a-z])(?:${labels})${GAP}${value}`;

const MM = '(?!\\d)(?: ?mm)?';
const CURVE = '[7-9][.,]\\d\\d?';
const WIDTH = '1[3-5][.,]\\d\\d?';
const BETWEEN = '(?: ?mm)?[\\s/|x,]{1,3}';
const DIOPTERS = '\\d\\d?[.,](?:00|25|50|75)(?![\\d%]| ?(?:mm|€|元))';
const SIGNED = '(?:[+±-] ?)?\\d\\d?(?:[.,]\\d\\d?)?';

// Look like the fields but are not: the printed ring's width, a toric or multifocal value, a range on offer.
const OTHER_MEASURES = anyOf([
  labeled(
    'g[. -]{0,2}dia|(?:graphic|colou?r(?:ed|ing)?) ?(?:diameter|dia)(?=[ .:]{0,3}1[1-3])|graphic(?: ?diameter| ?dia)?|着色(?:部?[直外]径)?|그래픽 ?(?:직경|사이즈)?',
    `\\d\\d[.,]\\d${MM}`,
  ),
  labeled(
    'cyl(?:inder)?|cil(?:indro)?|zyl|add|adicao|散光|柱镜|乱视(?:度数)?|난시',
    `(?:\\d{2,3}度|${SIGNED}(?<=[.,]\\d\\d))`,
  ),
  `[+±-]?${DIOPTERS} ?d? ?(?:to|ate|bis|a|[~〜至到]|- ?(?=[+-])) ?${SIGNED}`,
  labeled('轴[位度向]?|温度', '(?:\\d+ ?[~〜-] ?)?\\d{1,3}度'),
  '\\d{1,4}度? ?[~〜至到-] ?\\d{3,4}度',
]);

const BASE_CURVE = anyOf([
  labeled(
    'b[. ]?c|base ?curve|curva(?:tura)?(?: base)?|c\\.?b|rayon|radius|basiskurve|基弧|弧度|ベースカーブ|베이스 ?커브|곡률 ?반경',
    `(\\d\\d?(?:[.,]\\d\\d?)?)${MM}`,
  ),
  `(?<![\\d.,+-])(${CURVE})(?=${BETWEEN}${WIDTH})${MM}`,
]);

const DIAMETER = anyOf([
  labeled(
    'd[il1]a|diam|diamet(?:er|ro|re)|durchmesser|[ø⌀]|直径|직경',
    `(\\d\\d[.,]\\d\\d?|1[345](?! ?[a-ln-z])|\\d\\d(?= ?mm))${MM}`,
  ),
  `(${WIDTH})(?<=${CURVE}${BETWEEN}${WIDTH})${MM}`,
  // Under 14 mm, a width without a label is usually that of the printed ring.
  '(?<![\\d.,])(14[.,]\\d) ?mm',
]);

const POWER = anyOf([
  labeled(
    'pwr|power|sph(?:ere)?|esf(?:era|erico)?|grau|graduacion|puissance|starke|dioptrien|度数|光度|도수',
    `([+±-] ?\\d\\d?(?:[.,]\\d\\d?)?|0(?:[.,]00?)?)(?![.,]?\\d)`,
  ),
  `([+±-]${DIOPTERS})(?: ?(?:dpt|ds?)(?![a-z]))?`,
  '([+-]\\d\\d?(?:[.,][05])?) ?(?:dpt|d)(?![a-z.])',
  labeled('d', `([+-] ${DIOPTERS})`),
  '(?<![\\d.,]|[$€£¥₩] ?)(0[.,]00)(?!\\d| ?€)(?: ?d(?![a-z]))?',
]);
const NO_POWER =
  /(?<![a-z\d.])(?:(?:zero|0|no|without) power|plano|sem grau|sin graduacion|sans correction|ohne (?:seh)?starke)(?![a-z])|平光|[无無]度数|度なし|度無し|무도수/g;
const POWERS_ON_OFFER = /度あり|度入り|有度数|com grau|com e sem grau|with (?:and|or|&) without power/;
// Chinese gives short sight in hundredths of a diopter and without a sign: 350度 is -3.50.
const DEGREES = /(?<![\d.])((?:远视 ?|\+)?\d{1,4}) ?度(?![数あな])/g;

const numberOf = (text) => Number(text.replace(',', '.').replace(/[± ]/g, ''));
const dioptersOf = (degrees) => Number(degrees.replace(/\D/g, '')) / (/^\d/.test(degrees) ? -100 : 100);
const measure = (text, pattern, valueOf) =>
  spansOf(text, pattern).map((span) => ({...span, value: valueOf(span.captured)}));

function valueWithin(spans, {min, max, step}) {
  const value = agreedValue(spans.map((span) => span.value));
  // Adding zero turns the -0 of "-0.00" into 0.
  return value >= min && value <= max && (!step || value % step === 0) ? value + 0 : undefined;
}

export function readOptics(text) {
  const others = spansOf(text, OTHER_MEASURES);
  const rest = blank(text, others);
  const curves = measure(rest, BASE_CURVE, numberOf);
  const diameters = measure(rest, DIAMETER, numberOf);
  const powers = [
    ...measure(rest, POWER, numberOf),
    ...measure(rest, NO_POWER, () => 0),
    ...measure(rest, DEGREES, dioptersOf),
  ];
  return {
    fields: {
      power: valueWithin(POWERS_ON_OFFER.test(rest) ? powers.filter((power) => power.captured) : powers, limits.power),
      baseCurve: valueWithin(curves, limits.baseCurve),
      diameter: valueWithin(diameters, limits.diameter),
    },
    spans: [...others, ...curves, ...diameters, ...powers],
  };
}
