import {paidFor} from './Coins';
import {addMonths, earlierDay, monthOf} from './Days';
import {groupBy, replaceById, sortBy, sumOf} from './Lists';
import {nameKey} from './Names';

const countDays = (entries = []) => new Set(entries.map((entry) => entry.wornOn)).size;

// A review keeps its own copy of the names, so that it outlives the product.
const lensOf = ({id, brand, colorName, colorFamily}) => ({productId: id, brand, colorName, colorFamily});

function wearByMonth(products, wear) {
  const known = new Set(products.map((product) => product.id));
  return groupBy(
    wear.filter((entry) => known.has(entry.productId)),
    (entry) => monthOf(entry.wornOn),
  );
}

function topOf(rows, field) {
  const [[, [first]]] = sortBy(
    [...groupBy(rows, (row) => nameKey(row[field]))],
    ([, group]) => -sumOf(group, (row) => row.days),
    ([name]) => name,
  );
  return first[field];
}

// A worn pair whose last days spill into the month does not count when its successor was worn.
function unwornIn(month, {products, pairs, wear}, wornProducts) {
  const everWorn = new Set(wear.filter((entry) => monthOf(entry.wornOn) <= month).map((entry) => entry.pairId));
  const wasUsable = (pair) =>
    monthOf(pair.openedAt) <= month && monthOf(earlierDay(pair.discardBy, pair.discardedAt)) >= month;
  const idle = groupBy(
    pairs.filter((pair) => wasUsable(pair) && !(wornProducts.has(pair.productId) && everWorn.has(pair.id))),
    (pair) => pair.productId,
  );
  return sortBy(
    products
      .filter(({id}) => idle.has(id))
      .map((product) => ({...lensOf(product), pairs: idle.get(product.id).length})),
    (row) => nameKey(row.colorName),
  );
}

// Past months with wear, newest first.
export const reviewableMonths = (products, wear, today) =>
  sortBy([...wearByMonth(products, wear)], ([month]) => month)
    .filter(([month]) => month < monthOf(today))
    .map(([month, entries]) => ({month, daysWorn: countDays(entries)}))
    .reverse();

export function generateReview(data, {month}, context) {
  if (month >= monthOf(context.today)) {
    return {refused: 'monthNotOver'};
  }
  const saved = data.reviews.find((review) => review.month === month);
  const months = wearByMonth(data.products, data.wear);
  if (!months.has(month)) {
    return {refused: saved ? 'reviewWouldEmpty' : 'noWearThatMonth'};
  }

  const worn = groupBy(months.get(month), (entry) => entry.productId);
  const rows = sortBy(
    data.products
      .filter(({id}) => worn.has(id))
      .map((product) => ({...lensOf(product), days: countDays(worn.get(product.id))})),
    (row) => -row.days,
    (row) => nameKey(row.colorName),
    (row) => nameKey(row.brand),
  );
  const review = {
    id: saved?.id ?? context.newId(),
    month,
    generatedAt: context.now,
    rows,
    topBrand: topOf(rows, 'brand'),
    topColorFamily: topOf(rows, 'colorFamily'),
    daysWorn: countDays(months.get(month)),
    daysWornBefore: countDays(months.get(addMonths(month, -1))),
    unworn: unwornIn(month, data, worn),
  };
  return saved
    ? {changes: {reviews: replaceById(data.reviews, review)}, refreshed: true}
    : paidFor(data.ledger, 'review', {changes: {reviews: data.reviews.concat(review)}}, context);
}
