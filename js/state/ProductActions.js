import {addProduct, deleteProduct, dropScan, editProduct, setPutAway} from '../rules/Products';
import {restock, setNextExpiry} from '../rules/Restock';
import {wording} from '../Wording';

const {done} = wording;

export function createProductActions({store, services, prompts, photos, queue, once, explain, actionOf}) {
  async function edit(input) {
    const outcome = await queue.run(editProduct, input);
    if (!outcome.longerUntil) {
      return outcome;
    }
    const lengthen = await prompts.ask(wording.lengthenQuestion(outcome.longerUntil, store.getState().formats));
    return lengthen === null ? {refused: 'declined'} : queue.run(editProduct, {...input, lengthen});
  }

  const remove = actionOf('deleteProduct', deleteProduct, () => {
    services.haptics.play('discard');
    prompts.notify(done.deleted);
  });

  return {
    // Adds a product, or edits the one with `productId`. `newPhoto` is a temporary file's URI.
    saveProduct: ({productId, scanId, fields, newPhoto}) =>
      once('saveProduct', async () => {
        const outcome = await photos.adding(async ({fromTemporary}) => {
          const all = newPhoto ? {...fields, photoUri: await fromTemporary(newPhoto)} : fields;
          return productId ? edit({productId, fields: all}) : queue.run(addProduct, {scanId, fields: all});
        });
        if (outcome.changes) {
          prompts.notify(productId ? done.saved : done.added);
        }
        return explain(outcome);
      }),

    deleteProduct: async (product) =>
      (await prompts.ask(wording.deleteQuestion(product))) ? remove({productId: product.id}) : {refused: 'declined'},

    restock: actionOf('restock', restock, (_, {boxes}) => prompts.notify(done.restocked(boxes))),
    setNextExpiry: actionOf('setNextExpiry', setNextExpiry, () => prompts.notify(done.expirySet)),
    setPutAway: actionOf('setPutAway', setPutAway, (_, {putAway}) => prompts.notify(done.putAway(putAway))),
    dropScan: actionOf('dropScan', dropScan),
    dropTemporary: photos.dropTemporary,
  };
}
