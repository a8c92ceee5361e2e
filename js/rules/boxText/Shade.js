import {distance} from 'fastest-levenshtein';
import {familyOfName} from '../ColorFamily';
import {couldBeName, phraseOf} from './Phrases';
import {agreedValue, overlap, textAfter, textBefore} from './Spans';
import {keyOf} from './TermFinder';
import {findShades, isLatin, isSeries, isTintWord, shadesOf} from './Vocabulary';

const COLOR_LABEL =
  /(?:(?<![a-z])(?:colou?r(?: name)?|shade|cor|tono|couleur|teinte|farbe)|颜色|花色|色号|色|カラー名?|색상|컬러) ?:\s?$/;
const SET_OFF = /(?:[-#_(「『] ?|#\d+ )$/;
const SERIES_SUFFIX = /^ ?(?:系列|シリーズ|시리즈|series|collection)/;
const HAN = /[\u4e00-\u9fff]/;
// Beyond this many lines the text is a whole box, where a stray name is more likely a slogan or OCR noise.
const MAX_LABEL_LINES = 5;

const isSetOff = (page, phrase) => SET_OFF.test(textBefore(page.folded, phrase));
const endsInColor = ({text}) => familyOfName(text.replace(/色$/, '').slice(-1)) !== null;
const isColorList = ({words}) =>
  words.length > 2 && new Set(words.map(({text}) => familyOfName(text)).filter(Boolean)).size > 2;

// A product line stands before the shade, or after its color. Behind a dash it is part of the shade's name.
function withoutSeries(page, phrase, brandName) {
  const {words} = phrase;
  const part = (from, to) => phraseOf(words.slice(from, to), page);
  const length = [3, 2, 1].find((count) => count <= words.length && isSeries(part(0, count).text, brandName));
  if (length === words.length) {
    return [];
  }
  if (length && !isSetOff(page, phrase)) {
    return withoutSeries(page, part(length), brandName);
  }
  const trails = words.length > 1 && isSeries(words.at(-1).text, brandName) && familyOfName(words.at(-2).text);
  return [trails ? part(0, -1) : phrase];
}

// Chinese puts the product line before the life and the count, and the shade after them.
function isProductLine(page, phrase) {
  const after = textAfter(page.folded, phrase);
  const precedesLife = /^[^\n]*(?:抛|隐形眼镜)/.test(after) || (HAN.test(phrase.text) && /^\d+片/.test(after));
  return (
    SERIES_SUFFIX.test(after) ||
    (precedesLife &&
      !isSetOff(page, phrase) &&
      !(HAN.test(phrase.text) ? endsInColor(phrase) : familyOfName(phrase.text)))
  );
}

// A shade whose words OCR has scattered over the lines.
function scatteredShade(phrases, brandName) {
  const printed = phrases.flatMap(({words}) => words.map(({text}) => text));
  const isPrinted = (word) => printed.some((other) => distance(word, other) <= (word.length < 5 ? 0 : 1));
  return agreedValue(
    shadesOf(brandName).filter((shade) => shade.includes(' ') && shade.split(' ').map(keyOf).every(isPrinted)),
  );
}

// The listed spelling repairs a fused or misread name, but must not replace a different one.
function listedShade(found, colored) {
  const phrase = colored.find((other) => overlap(other, found));
  if (!phrase) {
    return found.spelling;
  }
  const isWhole = found.start <= phrase.start && found.end >= phrase.end;
  const grayOf = (text) => text.toLowerCase().match(/gr[ae]y/)?.[0];
  const isSameColor =
    familyOfName(found.spelling) === familyOfName(phrase.text) && grayOf(found.spelling) === grayOf(phrase.text);
  return isWhole && (found.edits === 0 || isSameColor || !grayOf(phrase.text)) ? found.spelling : phrase.text;
}

// "Blue, Green, Gray" is what the brand offers, not what the box holds.
const listsRange = (page, colored) =>
  colored
    .slice(1)
    .some(
      (next, index) =>
        /^ ?[,/、] ?$/.test(page.folded.slice(colored[index].end, next.start)) &&
        familyOfName(colored[index].text) !== familyOfName(next.text),
    );

// Several colored names are one shade only if they agree on its family, as a name and its translation do.
function coloredShade(page, colored) {
  const setOff = colored.filter((phrase) => isSetOff(page, phrase));
  const choices = setOff.length === 1 ? setOff : colored;
  return agreedValue(choices.map(({text}) => familyOfName(text))) && choices[0].text;
}

const isNoise = ({text, words}) =>
  isLatin(text)
    ? !/[a-z]{3}/i.test(text) || words.some((word) => /^[^aeiouy\d]{2,}$|[a-z]\d[a-z]/.test(word.text))
    : text.length < 2;

// A name without a color counts only where a shade would stand: set off by a mark, or the one name left on a label.
function colorlessShade(page, names) {
  const plausible = names.filter((phrase) => !isNoise(phrase) && !isTintWord(phrase.text));
  const setOff = plausible.filter((phrase) => isSetOff(page, phrase));
  const outsideBrackets = setOff.filter((phrase) => !/\( ?$/.test(textBefore(page.folded, phrase)));
  const isLabel = page.folded.split('\n').length <= MAX_LABEL_LINES;
  const unlabeled = plausible.filter((phrase) => !/: ?$/.test(textBefore(page.folded, phrase)));
  return isLabel
    ? ((outsideBrackets.at(-1) ?? setOff.at(-1))?.text ?? agreedValue(unlabeled.map(({text}) => text)))
    : undefined;
}

// `mayBeClear` says that nothing in the text calls the lenses colored.
export function readShade(page, phrases, {brandName, mayBeClear}) {
  const names = phrases
    .flatMap((phrase) => withoutSeries(page, phrase, brandName))
    .filter((phrase) => couldBeName(phrase) && !isColorList(phrase) && !isProductLine(page, phrase));
  const colored = names.filter(({text}) => familyOfName(text));
  const labeled = names.find((phrase) => COLOR_LABEL.test(textBefore(page.folded, phrase)));
  if (listsRange(page, colored)) {
    return undefined;
  }
  if (labeled) {
    return labeled.text;
  }
  const listed = findShades(page.folded, brandName).filter((found) => phrases.some((phrase) => overlap(phrase, found)));
  if (listed.length > 0) {
    const shade = agreedValue(listed.map((found) => listedShade(found, colored)));
    const scattered = scatteredShade(phrases, brandName);
    return scattered?.includes(shade) ? scattered : shade;
  }
  if (colored.length > 0) {
    return coloredShade(page, colored);
  }
  return scatteredShade(phrases, brandName) ?? (mayBeClear ? undefined : colorlessShade(page, names));
}
