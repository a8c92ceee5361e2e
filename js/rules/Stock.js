import {daysBetween} from './Days';

const boxSoonDays = 60;

export const lensesHeld = (product) => product.sealedBoxes * product.lensesPerBox + product.looseLenses;

export const boxesHeld = (product) => product.sealedBoxes + Math.ceil(product.looseLenses / product.lensesPerBox);

export const pairsLeft = (product) => Math.floor(lensesHeld(product) / 2);

export const hasOpenBox = (product) => product.looseLenses >= 2;

export const canTakePair = (product) => product.sealedBoxes > 0 || hasOpenBox(product);

export const isLowStock = (product) => product.sealedBoxes <= product.lowStockThreshold;

export const isBoxExpired = (product, day) => product.boxExpiry !== null && product.boxExpiry < day;

// 'expired', 'soon' or 'fine'.
export function boxStanding(product, today) {
  if (product.boxExpiry === null || lensesHeld(product) === 0) {
    return 'fine';
  }
  if (isBoxExpired(product, today)) {
    return 'expired';
  }
  return product.sealedBoxes > 0 && daysBetween(today, product.boxExpiry) <= boxSoonDays ? 'soon' : 'fine';
}

export const powersDiffer = ({powerLeft, powerRight}) =>
  powerLeft !== null && powerRight !== null && powerLeft !== powerRight;

export function boxesPerPair(product) {
  if (product.lensesPerBox === 1) {
    return 2 - (product.looseLenses % 2);
  }
  return powersDiffer(product) ? 2 : 1;
}

// A draw is what an action takes from stock: the boxes it unseals and the lenses it uses.
export const noDraw = {boxes: 0, lenses: 0};

export function sealedPairDraw(product) {
  const boxes = Math.min(boxesPerPair(product), product.sealedBoxes);
  return {boxes, lenses: Math.min(2, product.looseLenses + boxes * product.lensesPerBox)};
}

export const nextPairDraw = (product) => (hasOpenBox(product) ? {boxes: 0, lenses: 2} : sealedPairDraw(product));

export const singleLensDraw = (product) => ({boxes: product.looseLenses > 0 ? 0 : 1, lenses: 1});

export const takeStock = (product, {boxes, lenses}) => ({
  ...product,
  sealedBoxes: product.sealedBoxes - boxes,
  looseLenses: product.looseLenses + boxes * product.lensesPerBox - lenses,
});

// A box counts as sealed again only if all of its lenses are still there.
export function returnStock(product, {boxes, lenses}) {
  const whole = Math.min(boxes, Math.floor((product.looseLenses + lenses) / product.lensesPerBox));
  return takeStock(product, {boxes: -whole, lenses: -lenses});
}
