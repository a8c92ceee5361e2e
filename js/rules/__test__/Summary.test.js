import {aPair, aProduct, inDays, today} from '../../../test/fakes/Records';
import {selectSummary} from '../../state/Selectors';

const pairsOf = (productId, ...daysLeft) => daysLeft.map((days) => aPair({productId, discardBy: inDays(days)}));

test('an empty shelf shows zeros', () => {
  expect(selectSummary({products: [], pairs: [], today})).toEqual({
    sealedBoxes: 0,
    activePairs: 0,
    lists: {expired: [], soon: [], needsDate: [], lowStock: []},
  });
});

test('lists the most urgent first, groups expired dailies and leaves out what is put away', () => {
  const products = [
    aProduct({id: 'monthly', sealedBoxes: 1}),
    aProduct({id: 'daily', cycle: 'daily', sealedBoxes: 0}),
    aProduct({id: 'aging', sealedBoxes: 3, boxExpiry: inDays(60)}),
    aProduct({id: 'stale', sealedBoxes: 4, boxExpiry: inDays(-9)}),
    aProduct({id: 'away', sealedBoxes: 0, putAway: true}),
  ];
  const discarded = aPair({productId: 'monthly', discardedAt: today});
  const pairs = [discarded, ...pairsOf('monthly', 6, 5, -1), ...pairsOf('daily', -1, 0, -3, -2)];
  const {sealedBoxes, activePairs, lists} = selectSummary({products, pairs, today});
  const linesOf = (rows) => rows.map((row) => `${row.product.id}: ${row.pairs} at ${row.daysLeft}`);
  expect([sealedBoxes, activePairs]).toEqual([8, 3]);
  expect(linesOf(lists.expired)).toEqual(['stale: 0 at -9', 'daily: 3 at -3', 'monthly: 1 at -1']);
  expect(linesOf(lists.soon)).toEqual(['daily: 1 at 0', 'monthly: 1 at 5', 'aging: 0 at 60']);
  expect(lists.lowStock.map(({product}) => product.id)).toEqual(['daily', 'monthly']);
});
