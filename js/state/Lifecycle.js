import {shallow} from 'zustand/vanilla/shallow';
import {refreshStatuses} from '../rules/Countdown';
import {dayOf, msUntilTomorrow} from '../rules/Days';
import {createFormats} from '../services/Region';

// No event tells of a new clock or time zone while the app is open, so it also looks once a minute.
const lookEveryMs = 60_000;

export function createLifecycle({store, services: {clock, region}, queue, reminders, photos}, actions) {
  let timer;
  let seen;

  const localTime = () => `${dayOf(clock.now())} ${new Date(clock.now()).getTimezoneOffset()}`;

  function watchClock() {
    clearTimeout(timer);
    timer = setTimeout(
      () => (localTime() === seen ? watchClock() : wake()),
      Math.min(lookEveryMs, msUntilTomorrow(clock.now())),
    );
  }

  // Runs at launch, on resume and at midnight.
  async function wake() {
    seen = localTime();
    watchClock();
    const {formats} = store.getState();
    const current = region.read();
    store.setState({
      today: dayOf(clock.now()),
      formats: shallow(formats.region, current) ? formats : createFormats(current),
    });
    await queue.run(refreshStatuses);
    await Promise.all([reminders.sync(), actions.collectUnfinished()]);
  }

  let stopListening;
  return {
    async start() {
      stopListening = clock.onWake(wake);
      await Promise.all([wake(), queue.read(photos.sweep).catch(() => {})]);
    },
    stop() {
      stopListening();
      clearTimeout(timer);
    },
  };
}
