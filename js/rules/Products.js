import {discardDate, isOpen, lifeDays, lifeOf, openPairsOf, withStatus} from './Countdown';
import {earlierDay} from './Days';
import {findById, removeById, replaceById} from './Lists';
import {onProduct} from './Moves';
import {looseKey} from './Names';
import {stillAsking, withEarliestExpiry} from './Restock';
import {boxesHeld, canTakePair} from './Stock';

export const isUsedUp = (product, openPairs) => !canTakePair(product) && openPairs.length === 0;

export function addProduct({products, scans}, {fields, scanId}, {now, newId}) {
  const product = {id: newId(), ...fields, mixedExpiry: null, putAway: false, createdAt: now, updatedAt: now};
  return {changes: {products: products.concat(product), ...(scanId && {scans: removeById(scans, scanId)})}, product};
}

function dateAfterEdit(pair, before, after) {
  if (pair.ownExpiry === undefined) {
    return discardDate(after, pair.openedAt);
  }
  const editedExpiry = after.boxExpiry === before.boxExpiry ? null : after.boxExpiry;
  return discardDate(after, pair.openedAt, earlierDay(pair.ownExpiry, editedExpiry));
}

// `fields` are only those that the wearer changed. A shorter life applies at once. For a longer one,
// the rule first answers with `longerUntil`, and is called again with `lengthen` true or false.
export const editProduct = onProduct(({products, pairs}, {product: before, fields, lengthen}, {today, now}) => {
  const edited = {...before, ...fields, updatedAt: now};
  const redated = edited.boxExpiry !== before.boxExpiry;
  const dated =
    redated || boxesHeld(edited) > boxesHeld(before) ? withEarliestExpiry(edited, edited.boxExpiry) : edited;
  const product = redated ? dated : stillAsking(before, dated);
  const changes = {products: replaceById(products, {...product, putAway: product.putAway && !canTakePair(product)})};
  if (!redated && lifeDays(product) === lifeDays(before)) {
    return {changes, product};
  }

  const longer = openPairsOf(pairs, product.id).find((pair) => dateAfterEdit(pair, before, product) > pair.discardBy);
  if (longer && lengthen === undefined) {
    return {longerUntil: {from: longer.discardBy, to: dateAfterEdit(longer, before, product)}};
  }
  changes.pairs = pairs.map((pair) => {
    if (pair.productId !== product.id || !isOpen(pair)) {
      return pair;
    }
    const date = dateAfterEdit(pair, before, product);
    return withStatus({...pair, discardBy: lengthen ? date : earlierDay(date, pair.discardBy)}, today);
  });
  return {changes, product};
});

export const deleteProduct = onProduct(({products, pairs, wear}, {productId}) => {
  const others = (records) => records.filter((record) => record.productId !== productId);
  return {changes: {products: removeById(products, productId), pairs: others(pairs), wear: others(wear)}};
});

export const setPutAway = onProduct(({products, pairs}, {product, putAway}, {now}) =>
  putAway && !isUsedUp(product, openPairsOf(pairs, product.id))
    ? {refused: 'notUsedUp'}
    : {changes: {products: replaceById(products, {...product, putAway, updatedAt: now})}},
);

// The product that a scanned box belongs to. Another life, box size or power makes it another product.
export function productOfBox(products, box) {
  const sameName = (read, own) => read !== undefined && looseKey(read) === looseKey(own);
  return products.find((product) => {
    const powers = [product.powerRight, product.powerLeft].filter((power) => power !== null);
    return (
      sameName(box.brand, product.brand) &&
      sameName(box.colorName, product.colorName) &&
      (box.cycle === undefined || lifeOf(box) === lifeOf(product)) &&
      (box.lensesPerBox ?? product.lensesPerBox) === product.lensesPerBox &&
      (box.power === undefined || powers.length === 0 || powers.includes(box.power))
    );
  });
}

export const dropScan = ({scans}, {scanId}) =>
  findById(scans, scanId) ? {changes: {scans: removeById(scans, scanId)}} : {};
