import {koreanShadeWords} from '../../tables/boxText/Shades';
import {familyOfName} from '../ColorFamily';
import {isDistinct} from './Brand';
import {MATERIAL, QUANTITY, TONE_COUNT} from './Phrases';
import {anyOf, spansOf, textBefore} from './Spans';
import {isPlainModifier, isShadeWord} from './Vocabulary';

const CAMERA_MEASURE = /(?<![\d.,])(?:2[5-9]|[3-7]\d) ?mm|(?<![a-z])f\/\d/;
const QUANTITIES = anyOf([QUANTITY, CAMERA_MEASURE]);
const PRICE = /(?<![\d.,+±-])[1-9]\d{0,3}[.,]\d\d(?![\d./-]| ?mm)|[$€£¥₩] ?\d|\d ?[€円元원]/;
const LENS_LIFE = /[日周月季年]抛|(?:tages|monats|jahres|wochen)-?linse/;
const LENS_WIDTH = /(?<![\d.])1[2-5]\.\d ?mm/;
// Lenses are packed in saline and sold with a free case or bottle; neither makes the box another product.
const INCLUDED =
  /(?:(?<![a-z])(?:with|free|in|com|con|en|em|avec|dans|mit|brinde|incl\w*)[ .]|buffered|immersed|[+送赠附])\s?(?:(?:an?|une?|uma|free|lens|sterile|isotonic|buffered|borate|phosphate|saline|solution|case|and|&|\d[\d.]*(?![\d.])(?: ?(?:ml|%))?)\s?)*$/;
const KOREAN_SHADE_WORD = new RegExp(koreanShadeWords.split(/\s+/).join('|'));
// Two Chinese characters make about one word.
const WORD = /[\u4e00-\u9fff]{1,2}|[^ \u4e00-\u9fff]+/g;
const HINTS_NEEDED = 2;
const WORDS_PER_HINT = 5;

const count = (...signs) => signs.filter(Boolean).length;

function isReceipt({page, terms, fields}) {
  const words = new Set(terms.filter((term) => term.kind === 'receipt').map((term) => term.spelling));
  // "Total" is also part of two lens names.
  if (/total ?(?:1|30)(?![\d.,])/.test(page.folded)) {
    words.delete('total');
  }
  // A box can carry a price too, and its "BC 8.60" looks like one.
  const isPriced = PRICE.test(page.folded) && !fields.baseCurve && !fields.diameter;
  return words.size + count(isPriced) >= 2;
}

function namesOtherGoods({page, terms, fields}) {
  // Lens brands name shades after other goods, as in "Cotton Candy".
  const hasColorBrand = terms.some((term) => term.group === 'color' && isDistinct(term));
  const isInShade = (term) => hasColorBrand && fields.colorName?.includes(page.printed.slice(term.start, term.end));
  const goods = [
    ...terms.filter((term) => term.kind === 'care' || (term.kind === 'goods' && !isInShade(term))),
    ...spansOf(page.folded, QUANTITIES),
  ];
  return goods.some((span) => !INCLUDED.test(textBefore(page.folded, span)));
}

// What no bottle of solution or lens case says, although it mentions contact lenses and their makers.
function describesLenses({page, terms, fields, countsLenses}) {
  const {cycle, lensesPerBox, power, baseCurve, diameter} = fields;
  const brands = terms.filter((term) => term.kind === 'brand' && isDistinct(term));
  const saysContactLens = terms.some((term) => term.kind === 'contactLens') || LENS_LIFE.test(page.folded);
  const isColorBrand = saysContactLens && brands.some((term) => term.group === 'color');
  return (
    count(MATERIAL.test(page.folded), power !== undefined, baseCurve, diameter) >= 2 ||
    (countsLenses && (saysContactLens || brands.length > 0)) ||
    (LENS_LIFE.test(page.folded) && lensesPerBox && brands.length > 0) ||
    (isColorBrand && cycle && lensesPerBox)
  );
}

// "Misty Gray" and "Hazel" are how lenses are named; "Dark Gray" could be anything.
function soundsLikeLensShade({page, fields: {colorName, colorFamily}}) {
  if (!colorFamily) {
    return false;
  }
  const words = colorName.split(' ');
  const hasLensModifier = words.slice(0, -1).some((word) => isShadeWord(word) && !isPlainModifier(word));
  return (
    /hazel(?!nut)/i.test(colorName) ||
    (familyOfName(words.at(-1)) && (hasLensModifier || KOREAN_SHADE_WORD.test(page.folded)))
  );
}

// In "Daily Herald" or "laid daily" the word is part of a sentence, and "2W" may be watts.
function isLifeDoubtful({page, phrases, lifeSpans}) {
  const touches = (a, b) => b.start === a.end + 1 && page.folded[a.end] === ' ';
  const prose = phrases.filter(({text}) => !familyOfName(text));
  const isInProse = (span) => prose.some((phrase) => touches(phrase, span) || touches(span, phrase));
  return lifeSpans.every((span) => /^\d[dwm]$/.test(span.text) || (/^[a-z]+$/.test(span.text) && isInProse(span)));
}

function countHints(reading) {
  const {page, terms, fields, brandName, countsLenses} = reading;
  // Makers sell much besides lenses.
  const isLensBrand = (term) => term.kind === 'brand' && (term.group !== 'maker' || fields.colorName);
  const isAsListed = (term) => !term.isStrict && term.edits === 0 && term.end - term.start <= term.spelling.length;
  const brands = new Set(terms.filter((term) => isLensBrand(term) && isAsListed(term)).map((term) => term.spelling));
  const standsAsShade =
    fields.colorName && (page.folded.includes(' - ') || fields.colorName.split(' ').every(isShadeWord));
  return (
    2 * brands.size +
    count(
      brandName,
      terms.some((term) => term.kind === 'lens'),
      fields.colorFamily || (brandName && standsAsShade),
      soundsLikeLensShade(reading),
      fields.cycle && (brandName || !isLifeDoubtful(reading)),
      fields.lensesPerBox &&
        ((brandName && terms.some(isLensBrand)) || countsLenses || (fields.cycle && fields.colorName)),
      fields.power !== undefined,
      fields.baseCurve,
      fields.diameter || LENS_WIDTH.test(page.folded),
      TONE_COUNT.test(page.folded) || (brandName && /系列|series|colou?rs/.test(page.folded)),
    )
  );
}

// A hint proves nothing alone. Several do, as long as little else is left: each further hint excuses more words.
function hasEnoughHints(reading) {
  const {brand, colorName} = reading.fields;
  const stray = reading.phrases.map(({text}) => text.replace(brand ?? '', '').replace(colorName ?? '', '')).join(' ');
  const spareHints = countHints(reading) - HINTS_NEEDED;
  return spareHints >= 0 && (stray.match(WORD) ?? []).length <= 1 + spareHints * WORDS_PER_HINT;
}

// Any field costs the wearer a coin, so the text has to show that it is about contact lenses.
export function isLensBox(reading) {
  if (isReceipt(reading)) {
    return false;
  }
  if (describesLenses(reading)) {
    return true;
  }
  const isDecisive = (term) =>
    term.kind === 'contactLens' || (term.group === 'clear' && !term.isStrict && term.edits === 0);
  return (
    !namesOtherGoods(reading) &&
    (reading.terms.some(isDecisive) ||
      [LENS_LIFE, MATERIAL].some((sign) => sign.test(reading.page.folded)) ||
      hasEnoughHints(reading))
  );
}
