import {useNavigation} from '@react-navigation/native';
import {createContext, useCallback, useContext, useRef, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {findById} from '../rules/Lists';

export const AppContext = createContext(null);

export const useActions = () => useContext(AppContext).actions;

export const useServices = () => useContext(AppContext).services;

export const useAppState = (selector) => useStore(useContext(AppContext).store, selector);

// For screens that stay mounted behind others: they do no work until they are in front again.
export function useStateInFront(selector) {
  const {store} = useContext(AppContext);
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
