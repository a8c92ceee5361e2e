export const anyOf = (patterns) => new RegExp(patterns.map((pattern) => pattern.source ?? pattern).join('|'), 'g');

// `captured` is the first group that took part, so the alternatives of a pattern can each have their own.
export function spansOf(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    text: match[0],
    captured: match.slice(1).find(Boolean),
  }));
}

// Hides what has been read from the later rules, without moving the rest.
export function blank(text, spans) {
  const characters = text.split('');
  spans.forEach(({start, end}) => characters.fill('|', start, end));
  return characters.join('');
}

export const overlap = (a, b) => a.start < b.end && b.start < a.end;
export const byStart = (a, b) => a.start - b.start;

// Of spans that overlap, keeps the one with the highest weight.
export function withoutOverlaps(spans, weightOf) {
  const kept = [];
  for (const span of [...spans].sort((a, b) => weightOf(b) - weightOf(a))) {
    if (!kept.some((other) => overlap(span, other))) {
      kept.push(span);
    }
  }
  return kept.sort(byStart);
}

const CONTEXT = 32;
export const textBefore = (text, {start}) => text.slice(Math.max(0, start - CONTEXT), start);
export const textAfter = (text, {end}) => text.slice(end, end + CONTEXT);

// A text that states two values for one field states neither.
export const agreedValue = (values) => (new Set(values).size === 1 ? values[0] : undefined);
