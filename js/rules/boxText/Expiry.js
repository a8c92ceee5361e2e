import {expiryLabels, manufactureLabels, untilSuffix} from '../../tables/boxText/ExpiryLabels';
import {monthNames} from '../../tables/boxText/Months';
import {readDateText} from '../DateText';
import {anyOf, blank, byStart, spansOf, textAfter} from './Spans';

const MONTH = `(?<![a-z])(?:${monthNames.flat().join('|')})(?![a-z])`;
const DAY = '\\d\\d?(?:st|nd|rd|th|er)?';
const JOIN = '(?: de | of |[ ,./-]{0,2})';
const DATE_SHAPES = [
  '\\d{2,4} ?[年년] ?\\d\\d? ?[月월](?: ?\\d\\d? ?[日일])?',
  `20\\d\\d${JOIN}${MONTH}(?:${JOIN}\\d\\d?)?`,
  `(?:${DAY}${JOIN})?${MONTH}${JOIN}(?:${DAY}[ ,./-]{1,2})?(?:20)?\\d\\d`,
  ...['\\.', '/', '-'].map((mark) => `\\d{1,4} ?${mark} ?\\d\\d? ?${mark} ?\\d{1,4}(?![.,]\\d)`),
  '20\\d\\d ?[./-] ?\\d\\d?|\\d\\d? ?[./-] ?20\\d\\d|\\d\\d[/-]\\d\\d',
  '20\\d\\d \\d\\d(?: \\d\\d)?|(?:\\d\\d )?\\d\\d 20\\d\\d',
  '\\d{8}|\\d{6}',
];
const DATE = new RegExp(`(?<!\\d)(?:${DATE_SHAPES.join('|')})(?!\\d)`, 'g');
const EXPIRY_LABEL = anyOf(expiryLabels);
const MANUFACTURE_LABEL = anyOf(manufactureLabels);
const GS1_EXPIRY = /(?:\(17\) ?|(?<!\d)01\d{14}(?:11\d{6})?17)(\d{6})/g;
const OTHER_CODES =
  /\((?:01|10|11|21)\) ?[a-z\d]+|(?:(?<![a-z])(?:lote?|batch|ref)(?: no)?|(?:生产)?批号|制造番号|제조번호)[ .:#]{0,3}(?!exp|mf)[a-z]{0,3}\d(?:(?!exp|mf)[a-z\d-])*/g;
// Room for "date (YYYY-MM-DD):" or a lot number between a label and its date.
const MAX_GAP = 24;
const MIN_SHELF_YEARS = 2;

function gs1Day({captured}) {
  const [year, month, day] = captured.match(/../g);
  return readDateText(day === '00' ? `20${year}-${month}` : `20${year}-${month}-${day}`).day;
}

// Groups the text into runs of labels followed by dates, which covers "EXP date" as well as a row of column heads.
function runsOf(labels, dates) {
  const runs = [];
  let end = -Infinity;
  for (const span of [...labels, ...dates].sort(byStart)) {
    if (span.start - end > MAX_GAP || (span.kind && runs.at(-1).dates.length > 0)) {
      runs.push({kinds: [], dates: []});
    }
    const run = runs.at(-1);
    if (!span.kind) {
      run.dates.push(span);
    } else if (!run.kinds.includes(span.kind)) {
      run.kinds.push(span.kind);
    }
    end = span.end;
  }
  return runs;
}

function labelDates({kinds, dates: candidates}, text) {
  // Beside a date with separators, a spare run of digits is a lot number.
  const separated = candidates.filter((date) => /\D/.test(date.text));
  const dates = separated.length >= Math.max(1, kinds.length) ? separated : candidates;
  const isRange = dates.length === 2 && /^ ?[-~〜至] ?$/.test(text.slice(dates[0].end, dates[1].start));
  const order = isRange && kinds.includes('expiry') ? ['made', 'expiry'] : kinds;
  // One date under both labels could be either, so it is taken for the one that fills nothing.
  return dates.map((date, index) => ({...date, kind: order.length > dates.length ? 'made' : order[index]}));
}

const isSurelyDate = ({day, kind, text}) => day && (kind || (/20\d\d/.test(text) && /\D/.test(text)));

// Boxes often mark their two dates with symbols that OCR drops. One such date could be either; of two, it is the later.
function laterOfTwo(dates) {
  const full = dates.filter(isSurelyDate);
  const [first, last] = full.sort((a, b) => (a.day < b.day ? -1 : 1));
  const isShelfLife = full.length === 2 && parseInt(last.day, 10) - parseInt(first.day, 10) >= MIN_SHELF_YEARS;
  return isShelfLife && !last.kind ? [last] : [];
}

export function readExpiry(text) {
  const barcodes = spansOf(text, GS1_EXPIRY);
  const codes = [...barcodes, ...spansOf(text, OTHER_CODES)];
  const rest = blank(text, codes);
  const labels = [
    ...spansOf(rest, EXPIRY_LABEL).map((span) => ({...span, kind: 'expiry'})),
    ...spansOf(rest, MANUFACTURE_LABEL).map((span) => ({...span, kind: 'made'})),
  ];
  const dates = runsOf(labels, spansOf(blank(rest, labels), DATE))
    .flatMap((run) => labelDates(run, text))
    .map((date) => ({
      ...date,
      day: readDateText(date.text).day,
      kind: untilSuffix.test(textAfter(text, date)) ? 'expiry' : date.kind,
    }));
  const labeled = dates.filter((date) => date.kind === 'expiry');
  // The expiry is a box's latest date. If another is later, the labels were paired wrongly.
  const isLatest = ({day}) =>
    !dates.some((other) => other.kind !== 'expiry' && isSurelyDate(other) && other.day >= day);
  const printedDays = (labeled.length > 0 ? labeled.filter(isLatest) : laterOfTwo(dates)).map((date) => date.day);
  const [boxExpiry] = [...barcodes.map(gs1Day), ...printedDays].filter(Boolean).sort();
  return {
    fields: {boxExpiry},
    spans: [...codes, ...labels, ...dates.filter((date) => date.kind || /20\d\d/.test(date.text))],
  };
}
