import {storage as deviceStorage} from '../../src/components/Storage';
import {switches} from './Switches';

const unlessFailing = (write) =>
  switches.getState().failWrites ? Promise.reject(new Error('The disk is full.')) : write();

export const storage = {
  getItem: (key) => deviceStorage.getItem(key),
  getAllKeys: () => deviceStorage.getAllKeys(),
  setMany: (entries) => unlessFailing(() => deviceStorage.setMany(entries)),
  removeMany: (keys) => unlessFailing(() => deviceStorage.removeMany(keys)),
};
