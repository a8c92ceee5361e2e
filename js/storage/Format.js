import {checkCollection, emptyCollection} from './Schemas';

export const formatVersion = 1;

// Only what is not ASCII is encoded, because a backup is tens of megabytes of ASCII.
export function byteLength(text) {
  const wide = (text.match(/[^ -~]+/g) ?? []).join('');
  return text.length - wide.length + new TextEncoder().encode(wide).length;
}

// No character takes more than three bytes, so most text needs no encoding to tell.
export const exceeds = (text, bytes) => text.length * 3 > bytes && byteLength(text) > bytes;

export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const isNewer = (version) => typeof version === 'number' && version > formatVersion;

export const encodeCollection = (value) => JSON.stringify({version: formatVersion, data: value});

// `problem` is 'damaged' or 'newer' when `value` is less than what was stored.
export function decodeCollection(collection, text) {
  if (text === null) {
    return {value: emptyCollection(collection)};
  }
  const stored = parseOrNull(text);
  if (stored?.version !== formatVersion) {
    return {value: emptyCollection(collection), problem: isNewer(stored?.version) ? 'newer' : 'damaged'};
  }
  const {value, whole} = checkCollection(collection, stored.data);
  return whole ? {value} : {value, problem: 'damaged'};
}
