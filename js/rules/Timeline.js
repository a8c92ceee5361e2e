import {isPastDate} from './Countdown';
import {sortBy} from './Lists';

const orderInDay = {opened: 0, worn: 1, discarded: 2};

// One product's history, newest first. A daily taken just to be worn is one line, not three.
export function timelineOf(pairs, wear) {
  const places = new Map(pairs.map((pair, place) => [pair.id, place]));
  const pairEvents = pairs.flatMap((pair, place) => {
    const event = (kind, day) => ({key: `${kind}/${pair.id}`, kind, day, place});
    return pair.took
      ? []
      : [event('opened', pair.openedAt), ...(pair.discardedAt ? [event('discarded', pair.discardedAt)] : [])];
  });
  const wearEvents = wear.map(({id, pairId, wornOn}) => {
    const place = places.get(pairId) ?? -1;
    const pair = pairs[place];
    const fresh = pair?.took !== undefined && pair.openedAt === wornOn;
    return {key: id, kind: 'worn', day: wornOn, place, fresh, pastDate: pair !== undefined && isPastDate(pair, wornOn)};
  });
  return sortBy(
    [...pairEvents, ...wearEvents],
    (event) => event.day,
    (event) => event.place,
    (event) => orderInDay[event.kind],
  ).reverse();
}
