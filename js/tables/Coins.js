export const coinCosts = {smart_parse: 1, review: 3};

// Coins in each pack, by the product id registered with the app stores.
export const packSizes = new Map([
  ['app.limbal.coins.5', 5],
  ['app.limbal.coins.15', 15],
  ['app.limbal.coins.40', 40],
]);
