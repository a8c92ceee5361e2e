import {limits} from './tables/Limits';

const counted =
  (one, many = `${one}s`) =>
  (count) =>
    `${count} ${count === 1 ? one : many}`;
const days = counted('day');
const pairs = counted('pair');
const coins = counted('coin');
const products = counted('product');
const photos = counted('photo');
const boxes = counted('box', 'boxes');
const lenses = counted('lens', 'lenses');
const sealedBoxes = counted('sealed box', 'sealed boxes');
const wearEntries = counted('wear entry', 'wear entries');
const dotted = (...parts) => parts.filter(Boolean).join(' · ');
const megabytes = (bytes) => `${bytes / 1_000_000} MB`;

const lives = {
  daily: 'Daily',
  twoWeeks: '2 weeks',
  monthly: 'Monthly',
  threeMonths: '3 months',
  sixMonths: '6 months',
  yearly: 'Yearly',
};

const collections = {
  products: 'products',
  pairs: 'opened pairs',
  wear: 'wear log',
  ledger: 'coin history',
  reviews: 'reviews',
  scans: 'unsaved scans',
  settings: 'settings',
  photos: 'photos',
  version: 'version number',
};

const ago = (count) => (count === 1 ? 'yesterday' : `${days(count)} ago`);

function countdown(daysLeft) {
  if (daysLeft < 0) {
    return `Expired ${ago(-daysLeft)}`;
  }
  return daysLeft === 0 ? 'Discard today' : `${days(daysLeft)} left`;
}

const diopters = (power) => `${power > 0 ? '+' : ''}${power.toFixed(2)}`;

function prescription({powerRight, powerLeft, baseCurve, diameter}) {
  const eye = (side, power) => power !== null && `${side} ${diopters(power)}`;
  const powers =
    powerRight === powerLeft ? [eye('Power', powerRight)] : [eye('Right', powerRight), eye('Left', powerLeft)];
  return dotted(...powers, baseCurve && `BC ${baseCurve}`, diameter && `DIA ${diameter}`);
}

function stock({sealedBoxes: sealed, looseLenses: loose}) {
  const rest = loose % 2 === 0 ? pairs(loose / 2) : lenses(loose);
  return loose > 0 ? `${sealedBoxes(sealed)} + ${rest}` : sealedBoxes(sealed);
}

const warnings = {
  secondPair: ({daysLeft}) => ({
    title: 'Open another pair?',
    line: `You already have a pair open (${days(daysLeft)} left)`,
  }),
  expiredBox: ({day}, formats) => ({
    title: 'This box has expired',
    line: `The box expired on ${formats.date(day)}. Its lenses count as expired and are not safe to wear.`,
  }),
  boxOpen: (warning) => ({
    title: 'Open another box?',
    line: `A box is already open, with ${lenses(warning.lenses)} left in it.`,
  }),
  noStock: () => ({
    title: 'No pairs in stock',
    line: 'The day can still be logged. Your stock stays as it is.',
    confirm: 'Log anyway',
  }),
};

const loadProblems = {
  damaged: (what) =>
    `Damaged data was found in your ${what}. Everything readable is here, and the original was set aside.`,
  unreadable: (what) => `Your ${what} could not be read. Nothing was overwritten, and Limbal will keep trying.`,
  newer: (what) => `A newer version of Limbal saved your ${what}. Nothing was changed. Update the app to see it all.`,
};

const holdings = (data, photoCount) =>
  [
    products(data.products.length),
    pairs(data.pairs.length),
    wearEntries(data.wear.length),
    counted('review')(data.reviews.length),
    photos(photoCount),
  ].join(', ');

export const wording = {
  days,
  coins,
  dotted,
  lives,
  countdown,
  diopters,
  prescription,
  stock,
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  undo: 'Undo',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  today: 'Today',
  yesterday: 'Yesterday',
  loading: 'Loading',
  openSettings: 'Open Settings',
  more: (label) => `Increase ${label.toLowerCase()}`,
  fewer: (label) => `Decrease ${label.toLowerCase()}`,
  pickDate: 'Pick from a calendar',
  families: {
    brown: 'Brown',
    hazel: 'Hazel',
    grey: 'Grey',
    blue: 'Blue',
    green: 'Green',
    violet: 'Violet',
    black: 'Black',
    other: 'Other',
  },
  badges: {expired: 'Expired', soon: 'Expiring soon', lowStock: 'Low stock', needsDate: 'Check box date'},
  crash: {title: 'Something went wrong', body: 'Your lenses and your log are safe on this device.'},

  shelf: {
    title: 'Shelf',
    add: 'Add lenses',
    addManually: 'Add manually',
    manual: 'Manual',
    manualHint: 'Type in the details',
    free: 'Free',
    scanBox: 'Scan box',
    scanHint: 'Fill them in from a photo',
    scanCost: (cost) => `A scan costs ${coins(cost)}. Typing is always free.`,
    unsavedScan: 'Finish your scan',
    paid: 'Paid',
    empty: 'Your shelf is empty',
    emptyHint: 'Add your first box, and Limbal will count down every pair you open.',
    allPutAway: 'Everything is put away',
    allPutAwayHint: 'Add new lenses, or bring some back with the Put away filter.',
    noMatch: 'No lenses match',
    noMatchHint: 'Try another word or fewer filters.',
    showAll: 'Show all lenses',
    clear: 'Clear',
    openNow: 'Open now',
    putAway: 'Put away',
    search: 'Search',
    searchHint: 'Brand, color or notes',
    closeSearch: 'Close search',
    noPair: 'No pair open',
    usedUp: 'Used up',
    balance: (count) => `${coins(count)}. Open the Coin store`,
    wear: (colorName) => `Wear ${colorName} today`,
    worn: (colorName) => `${colorName} worn today`,
  },

  form: {
    addTitle: 'Add lenses',
    editTitle: 'Edit lenses',
    save: 'Save',
    check: (labels) => `Please check: ${labels.join(', ').toLowerCase()}`,
    brand: 'Brand',
    colorName: 'Color name',
    colorFamily: 'Color family',
    life: 'Cycle type',
    stock: 'Stock',
    lensesPerBox: 'Lenses per box',
    sealedBoxes: 'Sealed boxes',
    looseLenses: 'Loose lenses',
    looseHint: 'Unused, in boxes you have opened',
    lowStockThreshold: 'Low stock threshold',
    thresholdHint: 'Flag it at this many boxes or fewer',
    boxExpiry: 'Box expiry date',
    expiryHint: 'Optional. The earliest date on your boxes. A month is enough.',
    expiryExample: 'YYYY-MM',
    pastExpiry: (date) => `${date} has passed. These boxes will be marked Expired.`,
    prescription: 'Prescription',
    prescriptionHint: 'Power, base curve and diameter',
    powerRight: 'Right eye power',
    powerLeft: 'Left eye power',
    twoBoxes: 'With different powers, a new pair opens one box for each eye. Count the boxes of both.',
    baseCurve: 'Base curve',
    diameter: 'Diameter',
    millimeters: 'mm',
    notes: 'Notes',
    takePhoto: 'Take photo',
    choosePhoto: 'Choose photo',
    removePhoto: 'Remove photo',
    useBrand: (brand) => `Use ${brand}`,
    fromBox: 'From the box',
    checkScan: 'The highlighted fields were read from your box. Check them before you save.',
    discardQuestion: (scanned) => ({
      title: scanned ? 'Discard this scan?' : 'Discard your changes?',
      lines: [
        scanned
          ? 'The details read from the box will be lost, and the coin stays spent.'
          : 'What you entered has not been saved.',
      ],
      confirm: 'Discard',
      decline: 'Keep editing',
      danger: true,
    }),
  },

  errors: {
    brand: 'Enter the brand.',
    colorName: 'Enter the color name.',
    life: 'Choose how often you replace a pair.',
    tooLong: ({max}) => `Use ${max} characters or fewer.`,
    wholeNumber: ({min, max}) => `Enter a whole number from ${min} to ${max}.`,
    power: ({min, max, step}) => `Enter a power from ${min} to +${max} in steps of ${step}, such as -2.50.`,
    powerSign: 'Put - or + in front, as on your box.',
    millimeters: ({min, max}) => `Enter a number from ${min} to ${max}.`,
    invalid: `Enter a real date from ${limits.year.min} to ${limits.year.max}, as year-month-day.`,
    ambiguous: 'This date could be read more than one way. Put the full year first, then the month.',
    monthOnly: 'Add the day of the month.',
    future: 'That day has not come yet.',
  },

  detail: {
    edit: 'Edit',
    delete: 'Delete',
    dates: (opened, discardBy) => `Opened ${opened} · Discard by ${discardBy}`,
    logWear: 'Log wear today',
    wornToday: 'Worn today',
    wearFresh: 'Wear a fresh pair today',
    discard: 'Discard pair',
    discardAll: 'Discard all',
    replace: 'Replace pair',
    lostLens: 'Lost or torn lens',
    expiredWarning: 'This pair has expired. Wearing it can harm your eyes.',
    spentDailies: counted('expired daily pair'),
    startHint: 'Open a pair to start its countdown.',
    stepHints: {
      restock: 'Restock to open another pair.',
      openedEarlier: 'Wearing a pair already? Add it to start its countdown.',
    },
    openNew: 'Open new pair',
    openNext: 'Next pair from open box',
    openedEarlier: 'Add a pair opened earlier',
    restock: 'Restock',
    notBuying: 'Not buying again',
    bringBack: 'Put back on the shelf',
    perBox: (count) => `${lenses(count)} per box`,
    boxExpiry: (date, expired) => `Box ${expired ? 'expired' : 'expires'} ${date}`,
    lowAt: (count) => `Low at ${boxes(count)}`,
    pairsLeft: (count) => `${pairs(count)} left`,
    runsOut: (date) => `At your pace, runs out around ${date}`,
    expiringUnused: (count) => `About ${pairs(count)} will expire before you can use ${count === 1 ? 'it' : 'them'}.`,
    nextExpiry: 'A box ran out',
    nextExpiryHint: 'What is the earliest expiry date on the boxes you have left?',
    stillDate: (date) => `Still ${date}`,
    noDate: 'No date',
    otherDate: 'Another date',
    timeline: 'Timeline',
    emptyTimeline: 'The pairs you open and the days you wear them will show here.',
    events: {
      opened: 'Pair opened',
      discarded: 'Pair discarded',
      worn: 'Worn',
      fresh: 'Worn, fresh pair',
      pastDate: 'Worn after expiry',
    },
  },

  earlierPair: {
    title: 'Pair opened earlier',
    openedAt: 'Opening date',
    dayExample: 'YYYY-MM-DD',
    source: 'Where it came from',
    sources: {alreadyOpen: 'Already open', nextInStock: 'Take from stock'},
    sourceHints: {
      alreadyOpen: 'Your stock stays as it is.',
      nextInStock: 'The pair comes out of your open box, or else a sealed one.',
    },
    add: 'Add pair',
  },

  restock: {
    boxes: 'New boxes',
    expiry: 'Expiry date of the new boxes',
    expiryHint: 'Optional. A month is enough.',
    add: 'Add to stock',
    nextTitle: 'Next expiry date',
  },

  calendar: {
    title: 'Wear calendar',
    open: 'Calendar',
    previous: 'Previous month',
    next: 'Next month',
    wornDays: (count) => `Worn on ${days(count)}`,
    tapHint: 'Tap a day to log it, and again to remove it.',
    dailyHint: 'Each day you add takes a pair from stock. Removing the day puts the pair back.',
    pairHint: 'A day needs a pair that was open then.',
    pickDay: 'Tap a day to see or change what you wore.',
    pickHint: 'Tap the lenses you wore.',
    noLenses: 'No pair was open on this day.',
    dayWith: (date, worn) => (worn.length > 0 ? `${date}: ${worn.map(({colorName}) => colorName).join(', ')}` : date),
  },

  summary: {
    title: 'Summary',
    sealedBoxes: 'Sealed boxes',
    activePairs: 'Active pairs',
    allWell: 'Nothing needs attention',
    allWellHint: 'Lenses that are expiring, expired or running low will show here.',
    pairRow: (count, daysLeft) => (count > 1 ? `${pairs(count)} to discard` : dotted('Open pair', countdown(daysLeft))),
    boxRow: (daysLeft) =>
      daysLeft < 0
        ? `Box expired ${ago(-daysLeft)}`
        : `Box expires ${daysLeft === 0 ? 'today' : `in ${days(daysLeft)}`}`,
    shareList: 'Share shopping list',
    notShared: "Couldn't share the list. Try again.",
    shoppingList: (items) =>
      [
        'Lenses to buy',
        ...items.map(({product, life}) => {
          const details = dotted(lives[life], `${lenses(product.lensesPerBox)} per box`, prescription(product));
          return `• ${product.brand} ${product.colorName}\n  ${details}`;
        }),
      ].join('\n\n'),
  },

  lensCase: {
    title: 'Lens case',
    replaced: 'Replaced today',
    due(daysLeft) {
      if (daysLeft < 0) {
        return `${days(-daysLeft)} overdue`;
      }
      return daysLeft === 0 ? 'Replace it today' : `Replace it in ${days(daysLeft)}`;
    },
  },

  reviews: {
    title: 'Reviews',
    empty: 'Log wear to build your first review.',
    emptyHint: 'When a month ends, see which lenses you wore most and which you forgot.',
    notYet: (month) => `Your first review will be ready when ${month} ends.`,
    ready: 'Ready to review',
    saved: 'Your reviews',
    earlier: 'Earlier months',
    generate: (cost) => `Generate review (${coins(cost)})`,
    generateFor: (cost, month) => `Generate review (${coins(cost)}) for ${month}`,
    refresh: 'Refresh review for free',
    mostWorn: 'Most worn',
    topDays: ({brand, days: count}) => dotted(brand, days(count)),
    mostWornIs: (colorName) => `Most worn: ${colorName}`,
    daysOfMonth: (count, length) => `You wore lenses on ${count} of ${length} days`,
    against({daysWorn, daysWornBefore}, month) {
      if (daysWornBefore === 0) {
        return `No wear was logged in ${month}`;
      }
      const change = daysWorn - daysWornBefore;
      const gap = counted(change > 0 ? 'more day' : 'fewer day')(Math.abs(change));
      return change === 0 ? `The same as in ${month}` : `${gap} than in ${month}`;
    },
    topBrand: 'Top brand',
    topFamily: 'Top color family',
    chart: 'Days worn',
    bar: (row) => `${row.colorName} by ${row.brand}: ${days(row.days)}`,
    unworn: 'Open but not worn',
    unwornPairs: pairs,
    allWorn: 'You wore every pair that you had open.',
  },

  store: {
    title: 'Coin store',
    balance: 'Your balance',
    costs: (costs) => `A box scan costs ${coins(costs.smart_parse)}.\nA monthly review costs ${coins(costs.review)}.`,
    needed: {smart_parse: 'You need a coin to scan a box.', review: 'You need more coins for a review.'},
    packs: 'Coin packs',
    buy: (pack) => `Buy ${pack.title} for ${pack.price}`,
    note: 'Coins live on this device. They cannot be restored, and they are lost if you delete the app.',
    history: 'History',
    noHistory: 'Coins you buy and spend will show here.',
    reasons: {purchase: 'Purchase', smart_parse: 'Box scan', review: 'Monthly review'},
    delta: (delta) => (delta > 0 ? `+${delta}` : `−${-delta}`),
    outcomes: {
      failed: 'Store unavailable, try again.',
      pending: 'Your purchase is waiting for approval. The coins will arrive once it is confirmed.',
      unsaved: "Your purchase went through but couldn't be saved. The coins will arrive when you next open Limbal.",
    },
  },

  scan: {
    title: 'Scan box',
    photoTitle: 'Photo',
    guide: 'Fit the front of the box inside the frame',
    shutter: 'Take photo',
    library: 'Choose from library',
    denied: 'Camera access is off',
    deniedHint: 'Limbal uses the camera only to photograph your lens boxes. The photo never leaves this device.',
    missing: 'No camera found',
    missingHint: 'Check that the camera is allowed in Settings, or choose a photo from your library.',
    notCaptured: "Couldn't take the photo. Try again.",
    notPicture: "That file isn't a picture Limbal can open. Choose a photo.",
    cropTitle: 'Crop',
    cropHint: 'Drag the corners',
    corners: {
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomLeft: 'Bottom left corner',
      bottomRight: 'Bottom right corner',
    },
    rotate: 'Rotate',
    retake: 'Retake',
    usePhoto: 'Use photo',
    read: (cost) => `Read box (${coins(cost)})`,
    reading: 'Reading the box',
    readingHint: 'This happens on your device. You pay only if something is found.',
    failed: "Couldn't read this box",
    failedHint: 'You were not charged. Try again in good light, with the text sharp and upright.',
    enterManually: 'Enter manually',
    known: 'Already on your shelf',
    addBox: 'Add a box to it',
    addAsNew: 'Or save the form below as a new product.',
  },

  settings: {
    title: 'Settings',
    reminders: 'Reminders',
    notifications: 'Notifications',
    notificationsHint: 'When a pair is expiring soon, and on its last day',
    denied: 'Notifications are turned off for Limbal in your system settings. Badges in the app still show.',
    allow: 'Allow notifications',
    time: 'Reminder time',
    caseReminder: 'Lens case reminder',
    caseHint: 'Replace your case every 90 days',
    backup: 'Backup',
    backupHint:
      'One file holds your lenses, wear log, reviews, settings and photos. Coins are never exported or restored.',
    export: 'Export backup',
    restore: 'Restore backup',
    working: {export: 'Preparing your backup', restore: 'Restoring your backup'},
    deleteAll: 'Delete all data',
    version: (version) => `Limbal ${version}`,
    privacy: 'Everything stays on this device.',
  },

  done: {
    added: 'Added to your shelf',
    saved: 'Changes saved',
    deleted: 'Product deleted',
    opened: 'New pair opened',
    pairAdded: 'Pair added',
    replaced: 'Pair replaced',
    withLastBox: (text) => `${text}. Only one box was left, and a pair takes two.`,
    lensReplaced: (shortened) =>
      shortened ? 'Lens replaced. The pair now ends when its box expires.' : 'Lens replaced. The discard date stays.',
    discarded: (count) => `${pairs(count)} discarded`,
    worn: (colorName, fresh) => (fresh ? `${colorName} logged, with a fresh pair` : `${colorName} logged`),
    wornPastDate: 'Logged on an expired pair. Wearing it can harm your eyes.',
    wearRemoved: (restocked) => (restocked ? 'Day removed, and the pair is back in stock' : 'Day removed'),
    restocked: (count) => `${boxes(count)} added`,
    expirySet: 'Expiry date saved',
    putAway: (away) => (away ? 'Put away. Find it with the Put away filter.' : 'Back on your shelf'),
    caseReplaced: 'New lens case logged',
    coinsAdded: (count) => `${coins(count)} added`,
    reviewRefreshed: 'Review refreshed',
    restored: 'Backup restored',
    erased: 'All data deleted',
  },

  refusals: {
    noSealedBoxes: 'No sealed boxes left',
    noLenses: 'No lenses left in stock',
    futureDay: 'That day has not come yet.',
    alreadyLogged: 'That day is already logged.',
    noUsablePair: 'Open a new pair first.',
    noPairThatDay: 'No pair was open on that day. Add the pair first.',
    tooManyBoxes: `A product can hold up to ${sealedBoxes(limits.sealedBoxes.max)}.`,
    notUsedUp: 'Only a used-up product can be put away.',
    tooFewCoins: 'You need more coins for that.',
    monthNotOver: 'A month can be reviewed once it has ended.',
    noWearThatMonth: 'No wear is logged in that month.',
    reviewWouldEmpty: 'No wear is left in that month, so the review stays as it is.',
    writeFailed: "Couldn't save, so nothing was changed. Check your free storage and try again.",
    photoFailed: "Couldn't save a photo, so nothing was changed. Check your free storage and try again.",
    full: `Couldn't save: this record has reached its ${megabytes(limits.collectionBytes)} limit. Export a backup, then delete a product you no longer use.`,
    unreadable: "Some of your saved data couldn't be read, so nothing was changed. Try again.",
    newer: 'A newer version of Limbal saved this data, so nothing was changed. Update the app.',
    erasedInPart: "Some files couldn't be removed. Choose Delete all data again.",
  },

  backupErrors: {
    empty: 'That file is empty. Export the backup again.',
    cutOff: 'That backup is cut off or garbled. Copy it over again, or export a new one.',
    foreign: "That file isn't a Limbal backup.",
    newer: 'That backup is from a newer version of Limbal. Update the app, then try again.',
    damaged: (part) => `That backup is damaged: its ${collections[part]} can't be read. Nothing was changed.`,
    tooLarge: `That file is over the ${megabytes(limits.backupBytes)} limit for a backup.`,
    tooLargeToExport: `Your backup would be over the ${megabytes(limits.backupBytes)} limit. Remove some photos first.`,
    notRead: "Couldn't open that file as a backup. Nothing was changed.",
    notExported: "Couldn't export the backup. Check your free storage and try again.",
  },

  warningQuestion(found, formats) {
    const parts = found.map((warning) => warnings[warning.kind](warning, formats));
    return {
      title: parts[0].title,
      lines: parts.map(({line}) => line),
      confirm: parts[0].confirm ?? 'Open anyway',
      decline: 'Cancel',
      danger: found.some(({kind}) => kind === 'expiredBox'),
    };
  },

  lengthenQuestion: ({from, to}, formats) => ({
    title: 'Give your open pair longer?',
    lines: [`This edit can move its discard date from ${formats.date(from)} to ${formats.date(to)}.`],
    confirm: 'Extend it',
    decline: 'Keep its date',
  }),

  deleteQuestion: ({colorName}) => ({
    title: `Delete ${colorName}?`,
    lines: ['Its pairs, wear log and photo go with it. This cannot be undone.'],
    confirm: 'Delete',
    decline: 'Cancel',
    danger: true,
  }),

  eraseQuestion: {
    title: 'Delete all data?',
    lines: [
      'Your lenses, wear log, reviews, photos, reminders and settings will be deleted. This cannot be undone.',
      'Your coins and their history are kept.',
    ],
    confirm: 'Delete everything',
    decline: 'Cancel',
    danger: true,
  },

  restoreQuestion: ({data, photos: pictures, exportedAt}, current) => ({
    title: exportedAt ? `Restore the backup of ${current.formats.dateOfInstant(exportedAt)}?` : 'Restore this backup?',
    lines: [
      `The file holds ${holdings(data, pictures.size)}.`,
      `It replaces your settings and ${holdings(current, current.products.filter(({photoUri}) => photoUri).length)}.`,
      'Your coins stay as they are.',
    ],
    confirm: 'Restore',
    decline: 'Cancel',
    danger: current.products.length > 0,
  }),

  loadNotice: (problems) => ({
    title: "Some data couldn't be read",
    lines: Object.entries(loadProblems).flatMap(([kind, describe]) => {
      const names = problems.filter(({problem}) => problem === kind).map(({name}) => collections[name]);
      return names.length > 0 ? [describe(names.join(', '))] : [];
    }),
    confirm: 'OK',
  }),

  reminder(due, lensCase) {
    const lines = due.map(
      ({product, daysLeft}) => `${product.brand} ${product.colorName}: ${countdown(daysLeft).toLowerCase()}`,
    );
    const lensTitle = due[0]?.daysLeft === 0 ? 'Time to discard your lenses' : 'Lenses expiring soon';
    return {
      title: due.length > 0 ? lensTitle : 'Time for a new lens case',
      body: [...new Set(lines), ...(lensCase ? ['Replace your lens case today'] : [])].join('\n'),
    };
  },
};
