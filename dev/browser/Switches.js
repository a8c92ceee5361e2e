import {createState} from '../standIns/State';

// How the simulated phone behaves.
export const switches = createState(
  'switches',
  {dayOffset: 0, hasCoinStore: true, textEngine: 'paddle', camera: 'real', failWrites: false, textZoom: 1},
  localStorage,
);
