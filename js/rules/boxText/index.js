import {readExpiry} from './Expiry';
import {readLensCount} from './LensCount';
import {isLensBox} from './LensEvidence';
import {readLife} from './Life';
import {readNames} from './Names';
import {readOptics} from './Optics';
import {pageOf} from './Page';
import {blank} from './Spans';
import {findTerms} from './Vocabulary';

// Turns the lines of text on a lens box into the product fields they state. Any other text gives no field.
export function readBoxText(lines) {
  const page = pageOf(lines);

  // Dates and measures go first, so that their digits are not taken for a life or a count.
  const expiry = readExpiry(page.folded);
  const optics = readOptics(blank(page.folded, expiry.spans));
  const wording = blank(page.folded, [...expiry.spans, ...optics.spans]);
  const life = readLife(wording);
  const count = readLensCount(wording);

  const readSpans = [expiry, optics, life, count].flatMap(({spans}) => spans);
  const terms = findTerms(blank(page.folded, readSpans));
  const names = readNames(page, terms, readSpans);

  const fields = {...names.fields, ...life.fields, ...count.fields, ...expiry.fields, ...optics.fields};
  const reading = {
    page,
    terms,
    fields,
    phrases: names.unknown,
    brandName: names.brandName,
    countsLenses: count.countsLenses,
    lifeSpans: life.spans,
  };
  const found = Object.entries(fields).filter(([, value]) => value !== undefined && value !== null);
  return isLensBox(reading) ? Object.fromEntries(found) : {};
}
