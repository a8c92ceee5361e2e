import {formatVersion, isNewer, parseOrNull} from './Format';
import {checkCollection, emptyCollections, isObject} from './Schemas';

const format = 'limbal-backup';
const opening = `{"format":"${format}"`;

// Coins are left out: a file that held them could be restored over and over.
export const backedUp = ['products', 'pairs', 'wear', 'reviews', 'settings'];

const isJpeg = (photo) =>
  typeof photo === 'string' && photo.startsWith('/9j/') && photo.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(photo);

// `photos` maps a product id to its JPEG as base64. A photo travels inside its product and has no file name,
// so nothing in a backup can choose where it is written.
export function encodeBackup({products, pairs, wear, reviews, settings}, photos, exportedAt) {
  const ids = new Set(products.map((product) => product.id));
  const owned = (records) => records.filter((record) => ids.has(record.productId));
  // A broken photo file is left out, or the reader would refuse the whole backup.
  const photoOf = ({id}) => (isJpeg(photos.get(id)) ? photos.get(id) : undefined);
  return JSON.stringify({
    format,
    version: formatVersion,
    exportedAt,
    settings: {...settings, askedToNotify: undefined},
    pairs: owned(pairs),
    wear: owned(wear),
    reviews,
    products: products.map((product) => ({...product, photoUri: undefined, photo: photoOf(product)})),
  });
}

const areUnique = (records, keyOf) => new Set(records.map(keyOf)).size === records.length;

function partAtOdds({products, pairs, wear, reviews}) {
  const ids = new Set(products.map((product) => product.id));
  const hasOwnIds = (records) => areUnique(records, (record) => record.id);
  const areOwned = (records) => hasOwnIds(records) && records.every((record) => ids.has(record.productId));
  // Wear outlives a pair that was lost to damage, but is never on another product's pair.
  const ownerOfPair = new Map(pairs.map((pair) => [pair.id, pair.productId]));
  const fitsItsPair = ({pairId, productId}) => (ownerOfPair.get(pairId) ?? productId) === productId;
  const agrees = {
    products: hasOwnIds(products),
    pairs: areOwned(pairs),
    wear: areOwned(wear) && wear.every(fitsItsPair) && areUnique(wear, (entry) => `${entry.pairId}/${entry.wornOn}`),
    reviews: hasOwnIds(reviews) && areUnique(reviews, (review) => review.month),
  };
  return Object.keys(agrees).find((part) => !agrees[part]);
}

function whyUnparsed(text) {
  if (text === '') {
    return 'empty';
  }
  return opening.startsWith(text.slice(0, 200).replace(/\s/g, '').slice(0, opening.length)) ? 'cutOff' : 'foreign';
}

// Gives {data, photos, exportedAt}, or {problem, part}. A backup is taken whole or not at all.
export function decodeBackup(fileText) {
  const text = fileText.trim();
  const file = parseOrNull(text);
  if (file?.format !== format) {
    return {problem: file ? 'foreign' : whyUnparsed(text)};
  }
  if (isNewer(file.version)) {
    return {problem: 'newer'};
  }
  if (file.version !== formatVersion) {
    return {problem: 'damaged', part: 'version'};
  }
  if (!Array.isArray(file.products) || !file.products.every(isObject)) {
    return {problem: 'damaged', part: 'products'};
  }

  const photos = new Map();
  const products = file.products.map(({photo = null, ...product}) => {
    if (photo !== null) {
      photos.set(product.id, photo);
    }
    return {...product, photoUri: null};
  });
  const parts = {...emptyCollections(backedUp), ...file, products};
  const checked = backedUp.map((part) => ({part, ...checkCollection(part, parts[part])}));
  const data = Object.fromEntries(checked.map(({part, value}) => [part, value]));
  const part =
    checked.find(({whole}) => !whole)?.part ??
    partAtOdds(data) ??
    ([...photos.values()].every(isJpeg) ? null : 'photos');
  const exportedAt = (typeof file.exportedAt === 'string' && Date.parse(file.exportedAt)) || null;
  return part ? {problem: 'damaged', part} : {data, photos, exportedAt};
}
