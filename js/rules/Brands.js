import {groupBy, sortBy} from './Lists';
import {looseKey, nameKey} from './Names';

const mostSuggestions = 3;

// Each brand on the shelf once, as first spelled, with the most used first.
export const brandsByUse = (products) =>
  sortBy([...groupBy(products, (product) => nameKey(product.brand))], ([, group]) => -group.length).map(
    ([, [first]]) => ({key: looseKey(first.brand), name: first.brand}),
  );

export function suggestBrands(brands, typed) {
  const wanted = looseKey(typed);
  return brands
    .filter(({key, name}) => key.includes(wanted) && name !== typed)
    .slice(0, mostSuggestions)
    .map(({name}) => name);
}
