// The screens on React Native's own components, as a phone runs them, where the browser tests use react-native-web.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Modal} from 'react-native';
import {loadSampleShelf} from '../../../dev/sample/SampleShelf';
import {createStandInNotifier} from '../../../dev/standIns/Notifier';
import {Limbal} from '../../../js/Limbal';
import {createDisk} from '../../fakes/Disk';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// The first visit to a screen compiles its libraries.
jest.setTimeout(180_000);

// A phone fails on text outside a Text, which a browser lets pass.
const strayText = (node) =>
  typeof node === 'string' ? [node] : node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);

async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(strayText(screen.toJSON())).toEqual([]);
}

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}), {nativeEvent: {}});
  await settle();
}

let backHandlers;
async function pressBack() {
  act(() => [...backHandlers].reverse().some((handler) => handler()));
  await settle();
}

// As in a release build, there is no coin store and no text engine.
async function launch(handedIn) {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 10)});
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return {remove: () => backHandlers.delete(handler)};
  });
  const disk = createDisk();
  await loadSampleShelf(disk.services.storage, Date.now());
  const services = {
    ...disk.services,
    clock: {now: () => Date.now(), onWake: () => () => {}},
    region: {read: () => ({locale: 'en-US', uses24HourClock: false, firstWeekday: 0})},
    notifier: createStandInNotifier(),
    haptics: {play: () => {}},
    ...handedIn,
  };
  render(<Limbal services={services} />);
  await settle();
}

const heading = (name) => screen.queryByRole('heading', {name});

test('every screen renders on native components', async () => {
  await launch();
  await tap('Wear Hazel Glow today');
  expect(screen.getByRole('button', {name: 'Hazel Glow worn today'})).toBeDisabled();

  const visits = [
    [/^Hazel Glow,/, 'Timeline', 'stay'],
    ['Calendar', 'January 2027'],
    ['Restock', 'Restock'],
    ['Add a pair opened earlier', 'Pair opened earlier'],
    ['Edit', 'Edit lenses'],
    ['Back', 'Shelf', 'stay'],
    ['Settings', 'Backup'],
    [/Coin store/, 'History'],
  ];
  for (const [button, title, stay] of visits) {
    await tap(button);
    expect(heading(title)).toBeOnTheScreen();
    if (!stay) {
      await pressBack();
      expect(heading(title)).toBeNull();
    }
  }

  await tap('Summary', 'tab');
  expect(heading('Low stock')).toBeOnTheScreen();
  await tap('Reviews', 'tab');
  await tap(/^Generate review/);
  expect(screen.getByLabelText('Hazel Glow by Aurelle: 10 days')).toBeOnTheScreen();
});

test("Android's back button closes a sheet, and a dialog without acting", async () => {
  await launch();
  await tap('Add lenses');
  expect(heading('Add lenses')).toBeOnTheScreen();
  await pressBack();
  expect(heading('Add lenses')).toBeNull();

  await tap(/^Fern,/);
  await tap('Delete');
  expect(heading('Delete Fern?')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await settle();
  expect(heading('Delete Fern?')).toBeNull();
  expect(heading('Fern')).toBeOnTheScreen();
});

test('the back button asks before dropping edits', async () => {
  await launch();
  await tap(/^Fern,/);
  await tap('Edit');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'For weekends');
  await settle();
  await pressBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('For weekends');
});

test('a crash in a screen offers a way back to the shelf', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch({
    Viewfinder() {
      throw new Error('No camera module');
    },
  });
  await tap('Add lenses');
  await tap(/Scan box/);
  expect(heading('Something went wrong')).toBeOnTheScreen();
  await tap('Try again');
  expect(screen.getByRole('button', {name: /^Fern,/})).toBeOnTheScreen();
  logged.mockRestore();
});
