import {undoMove} from '../../js/rules/Moves';
import {aProduct, dataWith, today} from './Records';

// One product and its records, for trying rules in a row with no storage.
export function shelfWith(productFields, collections) {
  let ids = 0;
  const shelf = {
    ...dataWith({products: [aProduct(productFields)], ...collections}),
    today,
    run(rule, input) {
      const context = {today: shelf.today, now: `${shelf.today}T10:00:00.000Z`, newId: () => `id-${++ids}`};
      const outcome = rule(shelf, {productId: 'product', pairId: 'pair', ...input}, context);
      Object.assign(shelf, outcome.changes);
      return outcome;
    },
    undo: ({move}) => shelf.run(undoMove, move),
    product: () => shelf.products[0],
    // [sealed boxes, loose lenses]
    stock: () => [shelf.product().sealedBoxes, shelf.product().looseLenses],
    statuses: () => shelf.pairs.map((pair) => pair.status),
  };
  return shelf;
}
