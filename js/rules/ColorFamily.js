import {coloredThings, notColors, plainColors} from '../tables/boxText/ColorWords';
import {fold, tidy} from './boxText/Fold';

const SPACED_SCRIPT = /^[a-z\u0600-\u06ff]/;
// Names and OCR fuse these to a neighbor ("PureBlack", "dunkelblau"), and they rarely hide in other words.
const FUSING = /^(brown|hazel|gr[ae]y|blue|green|violet|purple|black|pink|braun|grau|blau|grun)$/;

const wordsOf = (list) => fold(tidy(list)).split(' ');

function patternOf(word) {
  const needsSpaces = SPACED_SCRIPT.test(word) && !FUSING.test(word);
  return needsSpaces ? `(?<![a-z\\u0600-\\u06ff])${word}(?![a-z\\u0600-\\u06ff])` : word;
}

// The last color decides, since it is the noun in English, Chinese, Japanese and Korean: "Gray Green" is green.
function lastFamilyFinder(table) {
  const families = new Map(
    Object.entries(table).flatMap(([family, list]) => wordsOf(list).map((word) => [word, family])),
  );
  const words = [...families.keys(), ...wordsOf(notColors)].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(words.map(patternOf).join('|'), 'g');
  return (name) =>
    (name.match(pattern) ?? [])
      .map((word) => families.get(word))
      .filter(Boolean)
      .pop();
}

const lastPlainColor = lastFamilyFinder(plainColors);
const lastColoredThing = lastFamilyFinder(coloredThings);

export function familyOfName(colorName) {
  const name = fold(tidy(colorName));
  return lastPlainColor(name) ?? lastColoredThing(name) ?? null;
}
