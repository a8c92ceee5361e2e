import {ShelfScreen} from '../Shelf/ShelfScreen';
import {wording} from '../Wording';

// Every screen but the Shelf loads on first use, to keep the launch short.
// `toastLift` and `toastInset` keep the toast clear of a screen's bottom controls, and `toastOnTop` moves it to the top.

const oneEach = ({params}) => params?.productId;
const toastOnTop = {toastOnTop: true};
// Dragging a crop corner must not swipe the screen away.
const photoOptions = {...toastOnTop, gestureEnabled: false};

export const tabs = {
  Shelf: {
    component: ShelfScreen,
    options: {title: wording.shelf.title, icon: 'view-grid', toastLift: 76, toastInset: 72},
  },
  Summary: {
    getComponent: () => require('../Summary/SummaryScreen').SummaryScreen,
    options: {title: wording.summary.title, icon: 'clipboard-list', toastLift: 72},
  },
  Reviews: {
    getComponent: () => require('../Reviews/ReviewsScreen').ReviewsScreen,
    options: {title: wording.reviews.title, icon: 'chart-bar', toastLift: 72},
  },
};

export const pages = {
  Product: {getComponent: () => require('../Product/ProductScreen').ProductScreen, getId: oneEach},
  ProductForm: {
    getComponent: () => require('../Product/ProductFormScreen').ProductFormScreen,
    options: {toastLift: 72},
  },
  Calendar: {getComponent: () => require('../Calendar/CalendarScreen').CalendarScreen},
  Review: {getComponent: () => require('../Reviews/ReviewScreen').ReviewScreen},
  CoinStore: {getComponent: () => require('../Coins/CoinStoreScreen').CoinStoreScreen},
  Settings: {getComponent: () => require('../Settings/SettingsScreen').SettingsScreen},
  Scan: {getComponent: () => require('../SmartParse/ScanScreen').ScanScreen, options: photoOptions},
  Photo: {getComponent: () => require('../SmartParse/PhotoScreen').PhotoScreen, options: photoOptions},
};

export const sheets = {
  AddChoice: {getComponent: () => require('../Shelf/AddChoiceScreen').AddChoiceScreen, options: toastOnTop},
  EarlierPair: {getComponent: () => require('../Product/EarlierPairScreen').EarlierPairScreen, options: toastOnTop},
  Restock: {getComponent: () => require('../Product/RestockScreen').RestockScreen, options: toastOnTop},
  NextExpiry: {getComponent: () => require('../Product/NextExpiryScreen').NextExpiryScreen, options: toastOnTop},
};
