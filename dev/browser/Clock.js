import moment from 'moment';
import {clock as deviceClock} from '../../src/components/Clock';
import {switches} from './Switches';

const listeners = new Set();

export const clock = {
  // Whole calendar days keep the time of day across a clock change.
  now: () => moment(deviceClock.now()).add(switches.getState().dayOffset, 'days').valueOf(),
  onWake(listener) {
    const unsubscribe = deviceClock.onWake(listener);
    listeners.add(listener);
    return () => {
      unsubscribe();
      listeners.delete(listener);
    };
  },
};

export const resume = () => listeners.forEach((listener) => listener());

function setOffset(dayOffset) {
  switches.setState({dayOffset});
  resume();
}

const dayOf = (time) => moment(time).format('YYYY-MM-DD');

export const today = () => dayOf(clock.now());
export const moveDays = (days) => setOffset(switches.getState().dayOffset + days);
export const setDay = (day) => setOffset(moment.utc(day).diff(moment.utc(dayOf(deviceClock.now())), 'days'));
export const resetDay = () => setOffset(0);
