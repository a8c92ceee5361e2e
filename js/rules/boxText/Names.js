import {familyOfName} from '../ColorFamily';
import {brandByPosition, isDistinct, listedBrand} from './Brand';
import {leftoverPhrases} from './Phrases';
import {readShade} from './Shade';
import {textBefore} from './Spans';

const KEYWORD_KINDS = ['contactLens', 'lens', 'tint', 'boilerplate', 'care'];
const SAYS_COLORED = /colou?r|couleur|farb|circle|cosmetic|[美彩]瞳|彩片|カラ|[컬칼][러라]/i;

// Reads the brand and the shade from what the other rules left. `terms` are the vocabulary found in the page.
export function readNames(page, terms, readSpans) {
  const brandTerms = terms.filter((term) => term.kind === 'brand');
  const known = [...readSpans, ...terms.filter((term) => KEYWORD_KINDS.includes(term.kind))];
  const unknown = leftoverPhrases(page, [...known, ...brandTerms]);
  const listed = listedBrand(page, brandTerms, unknown);

  // After a dash, another brand's name is a shade that happens to share it.
  const isBrandHere = (term) =>
    term.name === listed.name ||
    term.group === 'maker' ||
    (isDistinct(term) && !/- ?$/.test(textBefore(page.folded, term)));
  const placed = listed ? undefined : brandByPosition(page, leftoverPhrases(page, known));
  const brandSpans = listed ? brandTerms.filter(isBrandHere) : (placed?.spans ?? []);
  const phrases = leftoverPhrases(page, [...known, ...brandSpans]);

  const saysColored = terms.some(
    (term) => term.kind === 'tint' || term.group === 'color' || SAYS_COLORED.test(term.spelling),
  );
  const colorName = readShade(page, phrases, {brandName: listed?.name, mayBeClear: !saysColored});
  return {
    fields: {brand: (listed ?? placed)?.text, colorName, colorFamily: colorName && familyOfName(colorName)},
    brandName: listed?.name,
    unknown,
  };
}
