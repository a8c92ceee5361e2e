import {hanVariants} from '../../tables/boxText/HanVariants';

const simplified = new Map(hanVariants.map(([variant, simple]) => [variant, simple]));

// Gives full-width characters, Arabic-Indic digits, dashes and spaces one form, and keeps the text fit to show.
export function tidy(text) {
  return text
    .replace(/[®™©℠]/g, ' ')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

// The form that vocabulary is matched in. One character gives one, so an index here is an index in the given text.
export function fold(text) {
  return text
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD')[0])
    .toLowerCase()
    .replace(/[\u4e00-\u9fff]/g, (han) => simplified.get(han) ?? han);
}
