import {familyOfName} from '../ColorFamily';
import {couldBeName, phraseOf} from './Phrases';
import {textAfter, textBefore} from './Spans';
import {isLatin, isShadeWord} from './Vocabulary';

const BRAND_LABEL = /(?:brand(?: name)?|marca|marque|marke|品牌|ブランド名?|브랜드) ?: ?$/;
const TOP_LINES = 3;

const isAloneOnLine = (page, span) =>
  /(?:^|\n)$/.test(textBefore(page.folded, span)) && /^(?:\n|$)/.test(textAfter(page.folded, span));

// An everyday word, or a near miss of a short or little-known name, may be there by chance.
export const isDistinct = (term) =>
  !term.isStrict && (term.edits === 0 || term.group !== 'color' || term.spelling.length >= 8);

// Returns the listed brand as `{name, text}`. `text` keeps the box's own script when it has no Latin spelling.
export function listedBrand(page, brandTerms, phrases) {
  const firstName = phrases.find((phrase) => !/[[【]$/.test(textBefore(page.folded, phrase)));
  const leads = (term) => !firstName || term.start < firstName.start;
  const credible = brandTerms.filter((term) => isDistinct(term) || leads(term));
  const first = credible[0] ?? brandTerms.find((term) => isAloneOnLine(page, term));
  if (!first) {
    return undefined;
  }
  const isOwnBrand = (term) =>
    term.group === 'clear' || (term.group === 'color' && isLatin(term.spelling) && isDistinct(term));
  const chosen = (first.group === 'maker' && brandTerms.find(isOwnBrand)) || first;
  const hasLatin = brandTerms.some((term) => term.name === chosen.name && isLatin(term.spelling));
  const printed = page.printed.slice(chosen.start, chosen.end);
  const local = chosen.spelling.replace('?', '');
  const isIntact = chosen.edits === 0 && printed.length === local.length && !printed.includes('\n');
  return {name: chosen.name, text: hasLatin ? chosen.name : isIntact ? printed : local};
}

// "Lumi Misty Gray" on one line: the shade is the color and the usual shade words before it.
function wordsBeforeShade({words}) {
  const inShade = words.map(({text}) => isShadeWord(text) || familyOfName(text) !== null);
  const count = inShade.indexOf(true);
  return count > 0 && words.length - count >= 2 ? words.slice(0, count) : [];
}

// Chinese runs a brand into its product line, so only a short run, or the Latin name before it, is safe to take.
function nameIn(text) {
  const latin = text.match(/^[ -\u024f]{3,}/)?.[0].trim();
  return latin ?? (text.length < 2 || isLatin(text) || /[\u4e00-\u9fff]{5}/.test(text) ? undefined : text);
}

// A brand that is not listed is the labeled name, or else the first name at the top. Returns `{text, spans}`.
export function brandByPosition(page, phrases) {
  const labeled = phrases.find((phrase) => BRAND_LABEL.test(textBefore(page.folded, phrase)));
  const [first, ...others] = phrases;
  const above = page.folded.slice(0, first?.start);
  if (!labeled && (!first || above.split('\n').length > TOP_LINES || /[-:#] ?$/.test(above))) {
    return undefined;
  }
  const holdsShade =
    familyOfName(first.text) && !others.some(({text}) => familyOfName(text) && !first.text.includes(text));
  const words = labeled?.words ?? (holdsShade ? wordsBeforeShade(first) : first.words);
  const phrase = words.length > 0 && phraseOf(words, page);
  if (!phrase || !couldBeName(phrase)) {
    return undefined;
  }
  return {
    text: nameIn(phrase.text),
    spans: [phrase, ...others.filter(({text}) => ` ${phrase.text} `.includes(` ${text} `))],
  };
}
