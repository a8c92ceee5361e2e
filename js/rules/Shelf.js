import {colorFamilies} from '../tables/ColorFamilies';
import {countdownOf, isDaily, usablePair} from './Countdown';
import {groupBy, sortBy} from './Lists';
import {nameKey, searchKey} from './Names';
import {isUsedUp} from './Products';
import {needsNextExpiry} from './Restock';
import {boxStanding, canTakePair, isLowStock} from './Stock';

export const noFilters = {query: '', brands: [], families: [], openNow: false, putAway: false};

// Flat, so that two cards can be compared field by field. `openPairs` come most urgent first.
export function cardOf(product, openPairs, today) {
  const countdown = openPairs.length > 0 ? countdownOf(product, openPairs[0], today) : {};
  const standings = [countdown.standing, boxStanding(product, today)];
  const openNow = usablePair(openPairs, today) !== undefined;
  const usedUp = isUsedUp(product, openPairs);
  return {
    product,
    ...countdown,
    alert: ['expired', 'soon'].find((standing) => standings.includes(standing)),
    lowStock: isLowStock(product),
    needsDate: needsNextExpiry(product),
    openNow,
    wearable: openNow || (isDaily(product) && canTakePair(product)),
    usedUp,
    putAway: usedUp && product.putAway,
  };
}

// Folding text is slow on a phone, and a product object never changes, so each is folded once.
function oncePerProduct(fold) {
  const known = new WeakMap();
  return (product) => known.get(product) ?? known.set(product, fold(product)).get(product);
}
const brandKeyOf = oncePerProduct((product) => nameKey(product.brand));
const textOf = oncePerProduct(({brand, colorName, notes}) =>
  searchKey(`${brand}\n${colorName}\n${notes ?? ''}`).replace(/ /g, ''),
);

export const inShelfOrder = (cards) =>
  sortBy(
    cards,
    (card) => card.daysLeft ?? Infinity,
    (card) => card.usedUp,
    (card) => brandKeyOf(card.product),
    (card) => card.product.colorName.toLowerCase(),
  );

export function filterCards(cards, {query, brands, families, openNow, putAway}) {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  const mentions = (product, word) =>
    textOf(product).includes(word) || product.colorFamily.startsWith(word.replace('gray', 'grey'));
  return cards.filter(
    (card) =>
      card.putAway === putAway &&
      (!openNow || card.openNow) &&
      (families.length === 0 || families.includes(card.product.colorFamily)) &&
      (brands.length === 0 || brands.includes(brandKeyOf(card.product))) &&
      words.every((word) => mentions(card.product, word)),
  );
}

// The chips worth showing, and the filters without any choice whose chip is gone.
export function chipsFor(cards, chosen) {
  const anyPutAway = cards.some((card) => card.putAway);
  const putAway = chosen.putAway && anyPutAway;
  const products = cards.filter((card) => card.putAway === putAway).map((card) => card.product);
  const byBrand = groupBy(products, brandKeyOf);
  const families = colorFamilies.filter((family) => products.some((product) => product.colorFamily === family));
  return {
    anyPutAway,
    families,
    brands: sortBy([...byBrand], ([key]) => key).map(([key, [first]]) => ({key, name: first.brand})),
    filters: {
      ...chosen,
      putAway,
      brands: chosen.brands.filter((key) => byBrand.has(key)),
      families: chosen.families.filter((family) => families.includes(family)),
    },
  };
}

export const isFiltered = ({query, brands, families, openNow, putAway}) =>
  query.trim() !== '' || brands.length > 0 || families.length > 0 || openNow || putAway;

// Flips a flag or, given a `value`, its place in a list.
export function toggleFilter(filters, filter, value) {
  const current = filters[filter];
  if (value === undefined) {
    return {...filters, [filter]: !current};
  }
  return {
    ...filters,
    [filter]: current.includes(value) ? current.filter((each) => each !== value) : [...current, value],
  };
}
