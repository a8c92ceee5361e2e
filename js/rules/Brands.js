import {groupBy, sortBy} from './Lists';
import {nameKey, searchKey} from './Names';

const mostSuggestions = 3;

// Each brand on the shelf once, as first spelled, with the most used first.
export const brandsByUse = (products) =>
  sortBy([...groupBy(products, (product) => nameKey(product.brand))], ([, group]) => -group.length).map(
    ([key, [first]]) => ({key: searchKey(key), name: first.brand}),
  );

export function suggestBrands(brands, typed) {
  const wanted = searchKey(nameKey(typed));
  return brands
    .filter(({key, name}) => key.includes(wanted) && name !== typed)
    .slice(0, mostSuggestions)
    .map(({name}) => name);
}
