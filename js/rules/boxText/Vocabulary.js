import {clearBrands, colorBrands, makers} from '../../tables/boxText/Brands';
import {
  boilerplate,
  contactLensWords,
  joiningWords,
  lensCare,
  lensWords,
  otherGoods,
  receiptWords,
  tintWords,
} from '../../tables/boxText/Keywords';
import {seriesByBrand} from '../../tables/boxText/Series';
import {plainModifiers, shadesByBrand} from '../../tables/boxText/Shades';
import {keyOf, termFinder} from './TermFinder';

const SHORT_NAME = /^(?:[a-z\d]{1,4}|[\u30a1-\u30fc]{1,3}|[\uac00-\ud7af]{1,2})$/;

const itemsOf = (list = '') =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
const keysOf = (words) => new Set(words.split(/[\s,]+/).map(keyOf));
export const isLatin = (text) => /^[ -\u024f]+$/.test(text);

// Indexes are built on first use, so that they cost nothing at launch.
function lazy(build) {
  const built = new Map();
  return (key) => built.get(key) ?? built.set(key, build(key)).get(key);
}

function brandTerms(table, group) {
  return table.split('\n').flatMap((row) => {
    const spellings = itemsOf(row);
    return spellings.map((spelling) => ({
      kind: 'brand',
      group,
      name: spellings[0].replace('?', ''),
      spelling,
      isStrict: spelling.endsWith('?') || SHORT_NAME.test(keyOf(spelling)),
    }));
  });
}

const keywordTerms = (list, kind) => itemsOf(list).map((spelling) => ({kind, spelling}));

// A word that can refuse a box must be exact, or OCR noise would refuse real ones.
const refusingTerms = (list, kind) =>
  keywordTerms(list, kind).flatMap((term) =>
    isLatin(term.spelling)
      ? ['', 's'].map((ending) => ({kind, spelling: term.spelling + ending, isStrict: true}))
      : [term],
  );

// Short boilerplate is one letter away from too many names, as "sample" is from "Simple".
const boilerplateTerms = () =>
  keywordTerms(boilerplate, 'boilerplate').map((term) => ({
    ...term,
    isStrict: isLatin(term.spelling) && term.spelling.length < 7,
  }));

const finder = lazy(() =>
  termFinder([
    ...brandTerms(makers, 'maker'),
    ...brandTerms(clearBrands, 'clear'),
    ...brandTerms(colorBrands, 'color'),
    ...keywordTerms(contactLensWords, 'contactLens'),
    ...keywordTerms(lensWords, 'lens'),
    ...keywordTerms(tintWords, 'tint'),
    ...boilerplateTerms(),
    ...refusingTerms(lensCare, 'care'),
    ...refusingTerms(otherGoods, 'goods'),
    ...refusingTerms(receiptWords, 'receipt'),
  ]),
);
const shadeFinder = lazy((brandName) => termFinder(keywordTerms(shadesByBrand[brandName], 'shade')));
const seriesKeys = lazy((brandName) => new Set(itemsOf(seriesByBrand[brandName]).map(keyOf)));
const shadeWordKeys = lazy(() => keysOf(Object.values(shadesByBrand).join()));
const wordKeys = lazy(keysOf);

export const findTerms = (text) => finder()(text);
export const findShades = (text, brandName) => shadeFinder(brandName)(text);
export const shadesOf = (brandName) => itemsOf(shadesByBrand[brandName]);
export const isSeries = (text, brandName) => seriesKeys(brandName).has(keyOf(text));
export const isShadeWord = (word) => shadeWordKeys().has(keyOf(word));
export const isPlainModifier = (word) => wordKeys(plainModifiers).has(keyOf(word));
export const isTintWord = (word) => wordKeys(tintWords).has(keyOf(word));
export const isJoiningWord = (word) => wordKeys(joiningWords).has(keyOf(word));
