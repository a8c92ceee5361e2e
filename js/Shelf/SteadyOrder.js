import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useReducer, useRef} from 'react';
import {sortBy} from '../rules/Lists';
import {useAppState} from '../state/Hooks';
import {selectToday} from '../state/Selectors';

// Wearing a daily opens a pair, which would send its card to the top from under the finger.
// After `hold()`, cards keep their places until the view or the day changes, or the wearer leaves the Shelf.
export function useSteadyOrder(cards, view) {
  const navigation = useNavigation();
  const [visit, leave] = useReducer((count) => count + 1, 0);
  const spell = `${visit} ${useAppState(selectToday)} ${view}`;
  const held = useRef(null);
  const showing = useRef(null);

  const ordered = useMemo(() => {
    if (held.current?.spell !== spell) {
      return cards;
    }
    const places = new Map(held.current.ordered.map((card, place) => [card.product.id, place]));
    return sortBy(cards, (card) => places.get(card.product.id) ?? Infinity);
  }, [cards, spell]);

  useEffect(() => {
    showing.current = {ordered, spell};
  }, [ordered, spell]);

  useEffect(() => navigation.addListener('blur', () => held.current && leave()), [navigation]);

  const hold = useCallback(() => {
    held.current = showing.current;
  }, []);
  return [ordered, hold];
}
