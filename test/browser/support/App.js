import {expect} from '@playwright/test';
import {createFinger} from './Finger';

// The list recycles its rows, so only their places on screen give the order.
const namesAsPlaced = (cards) =>
  cards
    .map((card) => ({name: card.ariaLabel.split(', ')[0], box: card.getBoundingClientRect()}))
    .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
    .map(({name}) => name);

// The app as its wearer meets it. Every locator sees only the screen in front.
export async function createApp(page) {
  const finger = await createFinger(page);
  const byRole = (role) => (name) => page.getByRole(role, {name, exact: true});
  const [button, heading, field, radio, tab] = ['button', 'heading', 'textbox', 'radio', 'tab'].map(byRole);
  const targetOf = (target) => (target.click ? target : button(target));
  const dev = (name, ...args) => page.evaluate((call) => window.limbalDev[call.name](...call.args), {name, args});

  // Each target is a locator or a button's name.
  async function tap(...targets) {
    for (const target of targets) {
      await finger.tap(targetOf(target));
    }
  }

  async function fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await field(label).fill(String(value));
    }
  }

  async function relaunch() {
    await page.reload();
    await page.getByRole('heading').first().waitFor();
  }

  return {
    button,
    heading,
    field,
    radio,
    tab,
    checkbox: byRole('checkbox'),
    toggle: byRole('switch'),
    figure: byRole('group'),
    dialog: byRole('dialog'),
    card: (colorName) => button(new RegExp(`^${colorName}, `)),
    balance: button(/Open the Coin store$/),
    toast: page.getByRole('status'),
    alert: (hasText) => page.getByRole('alert').filter({hasText}),
    text: (text) => page.getByText(text, {exact: true}).and(page.locator(':not([aria-hidden="true"] *)')),

    dev,
    tap,
    fill,
    relaunch,
    pauseClock: finger.pauseClock,
    doubleTap: (target, shown) => finger.doubleTap(targetOf(target), shown),
    answer: (name) => tap(page.getByRole('dialog').getByRole('button', {name, exact: true})),

    // `data` maps collections to records or raw text, and `device` maps dev controls to their argument.
    async launch(data = {}, device = {}) {
      await page.goto('/');
      await heading('Your shelf is empty').waitFor();
      const encode = (value) => (typeof value === 'string' ? value : JSON.stringify({version: 1, data: value}));
      const entries = Object.fromEntries(Object.entries(data).map(([name, value]) => [name, encode(value)]));
      await page.evaluate((texts) => window.limbalDev.storage.setMany(texts), entries);
      for (const [control, value] of Object.entries(device)) {
        await dev(control, value);
      }
      if (Object.keys({...data, ...device}).length > 0) {
        await relaunch();
      }
    },

    async addProduct(cycle, values) {
      await tap('Add lenses', /^Manual/);
      await fill(values);
      await tap(radio(cycle), 'Save');
      await expect(heading(values['Color name'])).toBeVisible();
    },

    async chooseFile(target, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(target)]);
      await chooser.setFiles(file);
    },

    stored: (name) =>
      page.evaluate(async (key) => JSON.parse(await window.limbalDev.storage.getItem(key))?.data ?? [], name),
    everythingStored: () =>
      page.evaluate(async () => {
        const {storage} = window.limbalDev;
        return (await Promise.all((await storage.getAllKeys()).map(storage.getItem))).join('\n');
      }),
    expectShelf: (names) => expect.poll(() => button(/, \d+ sealed box/).evaluateAll(namesAsPlaced)).toEqual(names),

    async expectFields(values) {
      for (const [label, value] of Object.entries(values)) {
        await expect(field(label)).toHaveValue(value);
      }
    },
  };
}
