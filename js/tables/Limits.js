export const limits = {
  name: {min: 1, max: 60},
  notes: {max: 500},
  lensesPerBox: {min: 1, max: 90},
  sealedBoxes: {min: 0, max: 99},
  newBoxes: {min: 1, max: 99},
  looseLenses: {min: 0, max: 9999},
  lowStockThreshold: {min: 0, max: 10},
  power: {min: -30, max: 30, step: 0.25},
  baseCurve: {min: 7, max: 10},
  diameter: {min: 9, max: 24},
  year: {min: 2000, max: 2099},
  // Android cannot read back a stored value of more than about 2 MB.
  collectionBytes: 1_900_000,
  // Room for twice a 300-photo shelf, and small enough for a phone to hold as one string.
  backupBytes: 64_000_000,
  // Android documents 50 scheduled notifications, iOS 64.
  reminders: 50,
};
