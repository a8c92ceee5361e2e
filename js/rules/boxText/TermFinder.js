import {distance} from 'fastest-levenshtein';
import {fold, tidy} from './Fold';
import {withoutOverlaps} from './Spans';

// Digits and the letters of the scripts covered. Babel would expand \p{L} to 10 kB at each use.
const KEY_CHARACTER = /[a-z\d\u0621-\u064a\u3041-\u3096\u30a1-\u30faー\u4e00-\u9fff\uac00-\ud7af]/g;
const WORD = /[a-z]+(?:['’]s)?|[\u0621-\u064a]+|[\u30a1-\u30faー]+|[\uac00-\ud7af]+|\d+/g;
const SYLLABIC = /^[\u30a1-\u30fa\uac00-\ud7af]/;
const HANGUL = /^[\uac00-\ud7af]/;

export const keyOf = (spelling) => (fold(tidy(spelling)).match(KEY_CHARACTER) ?? []).join('');

// The text without spaces, punctuation and line breaks, because OCR drops and adds them freely.
function squeeze(text) {
  const insideWord = new Uint8Array(text.length + 1);
  for (const word of text.matchAll(WORD)) {
    insideWord.fill(1, word.index + 1, word.index + word[0].length);
  }
  const offsets = Array.from(text.matchAll(KEY_CHARACTER), (match) => match.index);
  return {letters: offsets.map((offset) => text[offset]).join(''), offsets, isEdge: (at) => !insideWord[offsets[at]]};
}

// The shorter a term, the likelier it hides in another word, so the more of its ends must be the ends of a word.
function edgesNeeded(key, isStrict) {
  if (SYLLABIC.test(key)) {
    return key.length >= (HANGUL.test(key) ? 3 : 4) && !isStrict ? 0 : 1 + Number(isStrict);
  }
  if (isStrict || key.length < 6) {
    return 2;
  }
  return key.length < 8 ? 1 : 0;
}

function editsAllowed(key, isStrict) {
  if (isStrict || key.length < 6) {
    return 0;
  }
  return key.length < 11 ? 1 : 2;
}

function groupBy(entries, groupOf) {
  const groups = new Map();
  for (const entry of entries) {
    const group = groupOf(entry);
    groups.set(group, [...(groups.get(group) ?? []), entry]);
  }
  return (group) => groups.get(group) ?? [];
}

// A term may be fused to its neighbor, but takes no stub off a separate word: "colorida Solflex" is not "coloridas".
function bitesWord({isEdge}, {at, length}) {
  const end = at + length;
  const stubs = [1, 2].filter((stub) => stub < length);
  return stubs.some((stub) => (!isEdge(at) && isEdge(at + stub)) || (!isEdge(end) && isEdge(end - stub)));
}

function exactMatch({letters, isEdge}, at, entry) {
  const {length} = entry.key;
  const matches = letters.startsWith(entry.key, at) && isEdge(at) + isEdge(at + length) >= entry.edges;
  return matches ? [{entry, at, length, edits: 0}] : [];
}

function nearMatches({letters, isEdge}, at, entry) {
  const matches = [];
  const longest = Math.min(entry.key.length + entry.edits, letters.length - at);
  for (let length = entry.key.length - entry.edits; length <= longest; length++) {
    const end = at + length;
    // Only a long term may be both misread and fused, and then it must leave enough for another word.
    const mayEnd = isEdge(end) || (entry.edits > 1 && !isEdge(end + 1) && !isEdge(end + 2));
    const edits = mayEnd ? distance(entry.key, letters.slice(at, end)) : 0;
    if (edits > 0 && edits <= entry.edits) {
      matches.push({entry, at, length, edits});
    }
  }
  return matches;
}

// Builds a search for terms, each `{spelling, isStrict}`. A strict term must be a whole word, spelled right.
// The search returns the terms in a folded text with their `start`, `end` and number of misread letters, `edits`.
export function termFinder(terms) {
  const entries = terms.map((term) => {
    const {spelling, isStrict = false} = term;
    const key = keyOf(spelling);
    return {term, key, edges: edgesNeeded(key, isStrict), edits: editsAllowed(key, isStrict)};
  });
  const forgiving = entries.filter((entry) => entry.edits > 0);
  const startingWith = groupBy(entries, ({key}) => key.slice(0, 2));
  // One misread letter spares either a term's first three letters or its next three.
  const withHead = groupBy(forgiving, ({key}) => key.slice(0, 3));
  const withNeck = groupBy(forgiving, ({key}) => key.slice(3, 6));

  return (text) => {
    const squeezed = squeeze(text);
    const {letters, offsets, isEdge} = squeezed;
    const trigram = (at) => letters.slice(at, at + 3);
    const nearEntries = (at) =>
      withHead(trigram(at)).concat(...[2, 3, 4].map((shift) => withNeck(trigram(at + shift))));
    const matches = offsets.flatMap((_, at) => [
      ...startingWith(letters.slice(at, at + 2)).flatMap((entry) => exactMatch(squeezed, at, entry)),
      ...(isEdge(at) ? nearEntries(at).flatMap((entry) => nearMatches(squeezed, at, entry)) : []),
    ]);
    const spans = matches
      .filter((match) => !bitesWord(squeezed, match))
      .map(({entry, at, length, edits}) => ({
        ...entry.term,
        start: offsets[at],
        end: offsets[at + length - 1] + 1,
        edits,
        weight: entry.key.length - 2.5 * edits,
      }));
    return withoutOverlaps(spans, (span) => span.weight);
  };
}
