import {useNavigation} from '@react-navigation/native';
import {createContext, useCallback, useContext, useMemo, useRef, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {findById} from '../rules/Lists';
import {canLogOn} from '../rules/Wear';
import {selectFormats, selectPairs, selectToday, selectWear} from './Selectors';

export const AppContext = createContext(null);

export const useActions = () => useContext(AppContext).actions;

export const useServices = () => useContext(AppContext).services;

export const useStoreApi = () => useContext(AppContext).store;

export const useAppState = (selector) => useStore(useStoreApi(), selector);

// For screens that stay mounted behind others: they do no work until they are in front again.
export function useStateInFront(selector) {
  const store = useStoreApi();
  const navigation = useNavigation();
  const last = useRef();
  const subscribe = useCallback(
    (listener) => {
      const stops = [store.subscribe(listener), navigation.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (last.current === undefined || navigation.isFocused()) {
      last.current = selector(store.getState());
    }
    return last.current;
  });
}

// A deleted product stays as it last was while its screen slides away.
export function useProduct(productId) {
  const last = useRef();
  last.current = useAppState((state) => findById(state.products, productId)) ?? last.current;
  return last.current;
}

// What the Lens control needs to draw a product.
export function useLensLook({colorName, colorFamily, photoUri}) {
  const {photoFiles} = useServices();
  return {colorName, colorFamily, photo: photoUri ? photoFiles.uriOf(photoUri) : null};
}

// Today and the region's formats, with the device's picker: what date controls need.
export function useDates() {
  return {today: useAppState(selectToday), formats: useAppState(selectFormats), Picker: useServices().DateTimePicker};
}

function useOwn(selector, productId) {
  const records = useAppState(selector);
  return useMemo(() => records.filter((record) => record.productId === productId), [records, productId]);
}

// One product's pairs and wear, and the props that make a WearDays control toggle its days.
export function useHistory(product) {
  const {wearOnDay, removeWear} = useActions();
  const {today, formats} = useDates();
  const pairs = useOwn(selectPairs, product.id);
  const wear = useOwn(selectWear, product.id);
  return useMemo(() => {
    const worn = new Set(wear.map((entry) => entry.wornOn));
    const canLog = (day) => canLogOn(pairs, product, day, today);
    const onToggle = (day) => (worn.has(day) ? removeWear : wearOnDay)({productId: product.id, day});
    return {pairs, wear, days: {today, formats, worn, canLog, onToggle}};
  }, [product, pairs, wear, today, formats, wearOnDay, removeWear]);
}
