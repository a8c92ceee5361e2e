// Pasted text can carry invisible direction marks, which would make a blank name or a twin brand.
export const tidyName = (text) =>
  text
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();

// Names that differ only in case, spacing or character width are the same name.
export const nameKey = (text) => text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

const plainLetters = {ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', đ: 'd', ł: 'l', ı: 'i', '’': "'"};

// Searching also ignores accents. Recomposing keeps Hangul syllables and voiced kana whole.
export const searchKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036fßøæœđłı’]/g, (mark) => plainLetters[mark] ?? '')
    .normalize('NFC');

// For matching a typed or scanned name to a stored one, where accents may be missing too.
export const looseKey = (text) => nameKey(searchKey(text));
