import {
  dailyWear,
  eyeCheck,
  lifePatterns,
  notLifeAfter,
  notLifeBefore,
  otherSchedules,
} from '../../tables/boxText/LifePatterns';
import {cycles, lives} from '../../tables/Cycles';
import {agreedValue, anyOf, blank, spansOf, textAfter, textBefore, withoutOverlaps} from './Spans';

const SENTENCE_END = /[\n.。]/;

const matchers = [
  ...Object.entries(lifePatterns).flatMap(([life, {named, timed}]) => [
    {life, isNamed: true, pattern: anyOf(named)},
    {life, isNamed: false, pattern: anyOf(timed)},
  ]),
  {life: undefined, isNamed: true, pattern: anyOf(otherSchedules)},
];

const daysOf = (life) => lives[life].replaceAfterDays ?? cycles[lives[life].cycle].days;

function isAboutReplacing(text, span) {
  const [before, after] = [textBefore(text, span), textAfter(text, span)];
  // The "1 day" of "21 days", the "1年" of a date, or the far end of "3-6 months".
  const continuesNumber = /^\d/.test(span.text) && /\d[.,]?$/.test(before);
  const endsRange = !span.isNamed && /(?<![\d.])\d\d? ?(?:[~〜-]|to|a) ?$/.test(before);
  const isOtherTime = notLifeAfter.test(after) || (!span.isNamed && notLifeBefore.test(before));
  const sentence = before.split(SENTENCE_END).at(-1) + after.split(SENTENCE_END)[0];
  return !continuesNumber && !endsRange && !isOtherTime && !eyeCheck.test(sentence);
}

export function readLife(text) {
  const wearPhrases = spansOf(text, dailyWear);
  const rest = blank(text, wearPhrases);
  const spans = withoutOverlaps(
    matchers.flatMap(({pattern, ...meaning}) => spansOf(rest, pattern).map((span) => ({...span, ...meaning}))),
    (span) => span.text.length,
  );
  const stated = spans.filter((span) => isAboutReplacing(text, span));
  const named = stated.filter((span) => span.isNamed);
  const life = agreedValue((named.length > 0 ? named : stated).map((span) => span.life));
  // A longer time beside a named life is how long the box lasts. A shorter one casts doubt on it.
  const isSafe = life && stated.every((span) => daysOf(span.life) >= daysOf(life));
  return {fields: isSafe ? lives[life] : {}, spans: [...spans, ...wearPhrases]};
}
