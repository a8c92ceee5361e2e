import {coins, daily, day, hazel, pair, product, wornInMay} from './Records';

const longNames = product('Moonlit Champagne Hazel with a Soft Charcoal Limbal Ring No5', {
  brand: 'エバーカラーワンデーナチュラルモイストレーベルUV',
  notes: 'w'.repeat(120),
  sealedBoxes: 0,
});

// A step taps its targets, waits for what should then show, and has it inspected.
const stepper =
  (app, inspect) =>
  async (shown, ...targets) => {
    await app.tap(...targets);
    await shown.waitFor();
    await inspect(shown);
  };

async function emptyScreens(app, step, device) {
  await app.launch({wear: '{'}, device);
  await step(app.dialog("Some data couldn't be read"));
  await step(app.heading('Your shelf is empty'), 'OK');
  await step(app.heading('Nothing needs attention'), app.tab('Summary'));
  await step(app.heading(/^Log wear to build/), app.tab('Reviews'));
  await step(app.dialog('Add lenses'), app.tab('Shelf'), 'Add lenses');
  await step(app.button(/^Buy 5 coins/), /^Scan box/);
  await app.dev('setStoreOutcome', 'offline');
  await step(app.alert('Store unavailable'), /^Buy 5 coins/);
  await step(app.field('Diameter'), 'Back', 'Add manually', 'Pick from a calendar', /^Prescription/);
  await step(app.alert('Enter the brand'), app.radio('Daily'), 'Save');
  await step(app.dialog('Discard your changes?'), 'Back');
}

async function tabScreens(app, step, device) {
  const data = wornInMay();
  const products = [...data.products, longNames];
  const pairs = [...data.pairs, pair(longNames, -90, -70)];
  const settings = {askedToNotify: true, caseReminderOn: true, caseReplacedOn: day(-95)};
  await app.launch(
    {...data, products, pairs, settings, ledger: coins(4)},
    {...device, setNotificationPermission: 'denied'},
  );
  await step(app.card('Fern'));
  await step(app.heading('No lenses match'), app.checkbox('Hazel'), app.checkbox('Mistral'));
  await app.tap('Clear', 'Search');
  await app.fill({Search: 'moonlit'});
  await step(app.card(longNames.colorName));
  await step(app.button('Not buying again'), app.card(longNames.colorName));
  await step(app.dialog(/^Delete Moonlit/), 'Delete');
  await step(app.text('5 days overdue'), 'Cancel', 'Back', app.tab('Summary'));
  await step(app.checkbox(/^Fog/), 'Calendar', 'Previous month', /May 21/);
  await step(app.heading('Ready to review'), 'Back', app.tab('Reviews'));
  await step(app.text('Most worn'), /for May 2026$/);
  await step(app.heading('Your reviews'), 'Back');
  await step(app.button(/^Buy 5 coins/), app.tab('Shelf'), app.balance);
  await step(app.button('Open Settings'), 'Back', 'Settings', /^Reminder time/);
  await step(app.dialog('Delete all data?'), 'Delete all data');
  await app.answer('Cancel');
  const buffer = Buffer.from(JSON.stringify({format: 'limbal-backup', version: 1, products: [hazel]}));
  await app.chooseFile('Restore backup', {name: 'backup.json', mimeType: 'application/json', buffer});
  await step(app.dialog('Restore this backup?'));
}

async function productScreens(app, step, device) {
  const mixedExpiry = {boxes: 4, later: [{day: day(400), boxes: 3}]};
  const products = [
    {...hazel, boxExpiry: day(40), mixedExpiry},
    {...daily, boxExpiry: day(-1)},
  ];
  await app.launch({products, pairs: [pair(hazel, -27), pair(daily, -2), pair(daily, -3)]}, device);
  await step(app.button('Discard all'), app.card('Lagoon'));
  await step(app.dialog('This box has expired'), 'Open new pair');
  await step(app.heading('A box ran out'), 'Cancel', 'Back', app.card('Hazel Glow'));
  await step(app.dialog('Open another pair?'), 'Open new pair');
  await step(app.dialog('Next expiry date'), 'Cancel', 'Another date');
  await step(app.dialog('Restock'), 'Close', 'Restock');
  await step(app.dialog('Pair opened earlier'), 'Close', 'Add a pair opened earlier');
  await step(app.heading('June 2026'), 'Close', 'Calendar');
  await step(app.dialog('Give your open pair longer?'), 'Back', 'Edit', app.radio('Yearly'), 'Save');
}

async function scanScreens(app, step, device) {
  await app.launch({products: [hazel], ledger: coins(2)}, {...device, setCamera: 'denied', setTextEngine: 'empty'});
  await step(app.heading('Camera access is off'), 'Add lenses', /^Scan box/);
  await app.dev('setCamera', 'canned');
  await step(app.button('Take photo'));
  await step(app.heading('Crop'), 'Take photo');
  await step(app.heading("Couldn't read this box"), /^Read box/);
  await app.dev('setTextEngine', 'slow');
  await step(app.heading('Reading the box'), 'Try again', 'Take photo', /^Read box/);
  await app.dev('setTextEngine', 'clear');
  await step(app.heading('Already on your shelf'), 'Back', 'Add lenses', /^Scan box/, 'Take photo', /^Read box/);
  await step(app.dialog('Discard this scan?'), 'Back');
  await app.relaunch();
  await step(app.button(/^Finish your scan/), 'Add lenses');
}

// Between them, the tours stop at every screen, sheet and dialog.
export const tours = Object.entries({
  'the empty screens and the form': emptyScreens,
  'the tabs, the store and Settings': tabScreens,
  'a product, its sheets and its dialogs': productScreens,
  'Smart Parse': scanScreens,
}).map(([title, tour]) => ({title, walk: (app, inspect, device = {}) => tour(app, stepper(app, inspect), device)}));
