import {fold, tidy} from './Fold';

// More than a box holds on one side, and little enough that a page of print cannot stall the app.
const MAX_LINES = 80;
const MAX_LINE_LENGTH = 400;
const MAX_LENGTH = 3000;

// A cut takes the number it runs through with it, since half a date or count would be a wrong one.
const clip = (text, length) => (text.length > length ? text.slice(0, length).replace(/[\d./ -]{1,12}$/, '') : text);

// The lines as one text, both as printed and folded. A span is `{start, end}` and means the same in either.
export function pageOf(lines) {
  const tidyLines = lines
    .slice(0, MAX_LINES)
    .map((line) => tidy(clip(line, MAX_LINE_LENGTH).replace(/&nbsp;|\*/g, ' ')));
  const printed = clip(tidyLines.filter(Boolean).join('\n'), MAX_LENGTH);
  return {printed, folded: fold(printed)};
}
