/* eslint-env jest */

import {setImmediate as nextTurn} from 'timers/promises';
import {createStandInNotifier} from '../../dev/standIns/Notifier';
import {createApp} from '../../js/state/App';
import {createDisk} from './Disk';
import {now, productFields} from './Records';
import {setZone} from './Zone';

export const never = () => new Promise(() => {});

// Lets everything run that is not waiting for a timer.
export const settle = () => nextTurn();

export async function pass(milliseconds) {
  await settle();
  jest.advanceTimersByTime(milliseconds);
  await settle();
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

// The real app, without its screens, on a fake device. `at` is a local time in `zone`.
// `notifee` is a StrictNotifee, and any other option is handed in as a service.
export function createPhone({zone = 'UTC', at = now, data, photos, notifee, ...handedIn} = {}) {
  setZone(zone);
  jest.useFakeTimers({now: new Date(at)});
  const disk = createDisk(data, photos);
  let running = {};

  const phone = {
    disk,
    notifier: createStandInNotifier({permission: 'allowed'}),
    // Every dialog shown, and what the wearer answers to the next ones.
    questions: [],
    answer: true,
    sharedFiles: [],
    pickedFile: null,

    state: () => phone.store.getState(),
    toast: () => phone.state().toast?.text,
    undo: () => phone.actions.undo(phone.state().toast.id),
    add: async (fields, newPhoto) =>
      (await phone.actions.saveProduct({fields: productFields(fields), newPhoto})).product,
    isRunning: () => running.alive,

    kill() {
      running.alive = false;
      jest.clearAllTimers();
    },

    async launch() {
      phone.kill();
      const own = (running = {alive: true});
      phone.notifier = notifee?.launch() ?? phone.notifier;
      const device = {
        ...disk.services,
        notifier: phone.notifier,
        haptics: {play: () => {}},
        sharing: {shareFile: async (name, text) => phone.sharedFiles.push({name, text}) > 0},
        documents: {pick: async () => phone.pickedFile},
        ...handedIn,
      };
      const whileAlive =
        (method) =>
        (...args) =>
          own.alive ? method(...args) : never();
      const {store, actions, start, stop} = createApp({
        ...mapValues(device, (service) => mapValues(service, whileAlive)),
        region: {read: () => ({locale: 'en-US', uses24HourClock: false, firstWeekday: 0})},
        clock: {
          now: () => Date.now(),
          onWake(listener) {
            own.wake = listener;
            return () => delete own.wake;
          },
        },
      });
      store.subscribe(({question}, before) => {
        if (question && question !== before.question) {
          phone.questions.push(question);
          Promise.resolve(phone.answer).then(actions.answer);
        }
      });
      Object.assign(phone, {store, actions, stop});
      start();
      await settle();
      return phone;
    },

    async resume(localTime) {
      if (localTime) {
        jest.setSystemTime(new Date(localTime));
      }
      running.wake?.();
      await settle();
    },

    async exportText() {
      const {shared} = await phone.actions.exportBackup(() => {});
      return shared && phone.sharedFiles.at(-1).text;
    },

    restore(text, {onProgress = () => {}, ...file} = {}) {
      phone.pickedFile = {size: Buffer.byteLength(text), readText: async () => text, release: async () => {}, ...file};
      return phone.actions.restoreBackup(onProgress);
    },
  };
  return phone;
}

export const launchPhone = (options) => createPhone(options).launch();
