import {limits} from '../../tables/Limits';
import {anyOf, blank, spansOf} from './Spans';
import {isJoiningWord} from './Vocabulary';

export const MATERIAL = /[a-z]{2,10} ?f[il1]{2}con(?: ?[a-d](?![a-z]))?|polymacon/;
export const QUANTITY =
  /(?<![a-z\d])\d{1,4}(?:[.,]\d\d?)? ?(?:ml|fl\.? ?oz|oz|mg|kg|g|lbs?|gb|mah|cm|inch|毫升)(?![a-z])/;
export const TONE_COUNT = /(?:[1-4]|(?<![a-z])(?:bi|tri|two|three))[ -]?(?:(?:tones?|kolor)(?![a-z])|칼라|컬러|콘|톤)/;

const NEVER_A_NAME = anyOf([
  MATERIAL,
  QUANTITY,
  TONE_COUNT,
  /(?<![a-z\d])x ?\d\d?(?![a-z\d])/,
  /(?<![a-z])(?:p?hema|mpc)(?![a-z])/,
  /(?:(?<![a-z])[a-z]{1,2})?[$€£¥₩₹] ?[\d.,]+|\d[\d.,]{0,9} ?[€円元원]/,
  /\d[\d.,]{0,5} ?(?:% ?(?:water|h2o|off)?|mm|[箱盒])/,
  /(?:made in|manufactured|distributed|imported|fabricado|fabrique|hergestellt|caution|warning|www\.|https?:).*/,
  /(?<![^\n])[^:\n]{1,24}:/,
]);

const LETTER = /[a-z\u00df-\u1fff\u3041-\u30fa\u3400-\ud7af]/;
// Hyphens, dots and the like belong to a word only between Latin letters or digits, as in "i-Glow".
const WORD = /(?:[a-z\d\u00df-\u1fff々\u3041-\u30faー\u3400-\ud7af]|(?<=[a-z\d])['’.&-](?=[a-z\d]))+|&/g;
const MAX_NAME_WORDS = 4;

export function phraseOf(words, page) {
  const [start, end] = [words[0].start, words.at(-1).end];
  return {start, end, words, text: page.printed.slice(start, end)};
}

function trimmed(words) {
  const carriesName = words.map(({text}) => LETTER.test(text) && !isJoiningWord(text));
  return words.slice(Math.max(0, carriesName.indexOf(true)), carriesName.lastIndexOf(true) + 1);
}

// The runs of words that are left once everything known is taken out. Unlisted brands and shades are among them.
export function leftoverPhrases(page, knownSpans) {
  const rest = blank(page.folded, [...knownSpans, ...spansOf(page.folded, NEVER_A_NAME)]);
  const runs = [];
  for (const word of spansOf(rest, WORD)) {
    if (runs.at(-1)?.at(-1).end === word.start - 1 && rest[word.start - 1] === ' ') {
      runs.at(-1).push(word);
    } else {
      runs.push([word]);
    }
  }
  return runs
    .map(trimmed)
    .filter((words) => words.length > 0)
    .map((words) => phraseOf(words, page));
}

// Sentences and runs of fused words are too long to be a name.
export const couldBeName = ({text, words}) =>
  text.length <= limits.name.max && words.length <= MAX_NAME_WORDS && !/[a-z]{15}|[\u4e00-\u9fff]{11}/i.test(text);
