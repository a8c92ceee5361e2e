import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

// Given a `memory` shaped like localStorage, the state outlives a relaunch, as a real service's does.
export function createState(name, initial, memory) {
  const start = () => initial;
  return createStore(
    memory ? persist(start, {name: `limbalDev.${name}`, storage: createJSONStorage(() => memory)}) : start,
  );
}
