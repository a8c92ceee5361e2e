import {joiResolver} from '@hookform/resolvers/joi';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '../controls/Button';
import {Page} from '../controls/Page';
import {Notice} from '../controls/Notice';
import {Screen} from '../controls/Screen';
import {Text} from '../controls/Text';
import {formValuesOf, productFieldsOf, productFieldsOfBox, productSchema} from '../rules/Forms';
import {findById} from '../rules/Lists';
import {productOfBox} from '../rules/Products';
import {useActions, useStoreApi} from '../state/Hooks';
import {useTemporaries} from '../state/Temporaries';
import {wording} from '../Wording';
import {KnownBoxTile} from './form/KnownBoxTile';
import {ProductFields} from './form/ProductFields';
import {useLeaveGuard} from './LeaveGuard';

const words = wording.form;
const resolver = joiResolver(productSchema(wording.errors));

// What the form starts from: the product to edit, a paid scan, or nothing.
function startOf({products, scans}, {productId, scanId}) {
  const [product, scan] = [findById(products, productId), findById(scans, scanId)];
  const read = scan ? productFieldsOfBox(scan.fields) : {};
  return {
    product,
    twin: scan && productOfBox(products, scan.fields),
    values: formValuesOf(product ?? read, wording.diopters),
    photo: {photoUri: (product ?? scan)?.photoUri ?? null},
    scanned: Object.keys(read).map((name) => (name === 'cycle' ? 'life' : name)),
  };
}

export function ProductFormScreen({navigation, route}) {
  const {productId, scanId, newPhoto} = route.params ?? {};
  const {saveProduct} = useActions();
  const store = useStoreApi();
  const temporaries = useTemporaries();
  const [start] = useState(() => startOf(store.getState(), {productId, scanId}));
  const [photo, setPhoto] = useState(start.photo);
  const {control, handleSubmit, setValue, formState} = useForm({resolver, defaultValues: start.values});
  const leaveUnasked = useLeaveGuard(formState.isDirty || photo !== start.photo, scanId);

  useEffect(() => {
    if (newPhoto) {
      setPhoto({photoUri: null, newPhoto: temporaries.keep(newPhoto)});
    }
  }, [newPhoto, temporaries]);

  const save = handleSubmit(async (values) => {
    // Only what changed is sent, so an undo that lands while the form is open is not written over.
    const entries = Object.entries({...productFieldsOf(values), photoUri: photo.photoUri});
    const fields = Object.fromEntries(entries.filter(([name, value]) => value !== start.product?.[name]));
    const outcome = await saveProduct({productId, scanId, fields, newPhoto: photo.newPhoto});
    if (outcome.changes) {
      leaveUnasked(productId ? undefined : () => navigation.replace('Product', {productId: outcome.product.id}));
    }
  });

  // The scan stays stored until the restock that uses it is saved.
  function addBoxToTwin() {
    const params = {productId: start.twin.id};
    const restock = {name: 'Restock', params: {...params, scanId, boxExpiry: start.values.boxExpiry}};
    const routes = [navigation.getState().routes[0], {name: 'Product', params}, restock];
    leaveUnasked(() => navigation.reset({index: routes.length - 1, routes}));
  }

  const faulty = Object.keys(formState.errors).map((name) => words[name]);
  const footer = (
    <>
      {faulty.length > 0 && (
        <Text kind="label" tone="danger" centered numberOfLines={2}>
          {words.check(faulty)}
        </Text>
      )}
      <Button title={words.save} busy={formState.isSubmitting} onPress={save} />
    </>
  );

  return (
    <Screen title={productId ? words.editTitle : words.addTitle} onBack={navigation.goBack} footer={footer}>
      <Page>
        {start.twin && <KnownBoxTile product={start.twin} onAddBox={addBoxToTwin} />}
        {scanId && <Notice text={words.checkScan} />}
        <ProductFields control={control} setValue={setValue} start={start} photo={photo} onPhoto={setPhoto} />
      </Page>
    </Screen>
  );
}
