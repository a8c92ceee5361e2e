import {createSelectorCreator, lruMemoize} from 'reselect';
import {shallow} from 'zustand/vanilla/shallow';
import {balanceOf} from '../rules/Coins';
import {openPairsByProduct} from '../rules/Countdown';
import {daysBetween} from '../rules/Days';
import {reviewableMonths} from '../rules/Reviews';
import {caseDueOn} from '../rules/Settings';
import {cardOf, inShelfOrder} from '../rules/Shelf';
import {summaryOf} from '../rules/Summary';

const derive = createSelectorCreator({memoize: lruMemoize, argsMemoize: lruMemoize});

export const selectProducts = (state) => state.products;
export const selectPairs = (state) => state.pairs;
export const selectWear = (state) => state.wear;
export const selectLedger = (state) => state.ledger;
export const selectSettings = (state) => state.settings;
export const selectToday = (state) => state.today;
export const selectFormats = (state) => state.formats;

export const selectBalance = derive([selectLedger], balanceOf);

const selectOpenPairs = derive([selectPairs], openPairsByProduct);

// Each card reads this for itself, so logging wear neither rebuilds the shelf nor draws another card.
export const selectWornToday = derive(
  [selectWear, selectToday],
  (wear, today) => new Set(wear.filter((entry) => entry.wornOn === today).map((entry) => entry.productId)),
);

// An unchanged card keeps its identity, so that it is not drawn again.
const lastCards = new WeakMap();
function steady(card) {
  if (!shallow(lastCards.get(card.product), card)) {
    lastCards.set(card.product, card);
  }
  return lastCards.get(card.product);
}

export const selectCards = derive([selectProducts, selectOpenPairs, selectToday], (products, open, today) =>
  inShelfOrder(products.map((product) => steady(cardOf(product, open.get(product.id) ?? [], today)))),
);

export const selectSummary = derive([selectCards, selectOpenPairs, selectToday], summaryOf);

export const selectReviewableMonths = derive([selectProducts, selectWear, selectToday], reviewableMonths);

// Null while the lens case reminder is off.
export const selectCaseDaysLeft = derive([selectSettings, selectToday], (settings, today) => {
  const due = caseDueOn(settings);
  return due && daysBetween(today, due);
});
