import {findById} from '../rules/Lists';
import {undoMove} from '../rules/Moves';
import {discardExpired, discardPair, openPair, replaceLens, replacePair} from '../rules/Pairs';
import {removeWear, wearOnDay, wearPair, wearToday} from '../rules/Wear';
import {wording} from '../Wording';

const {done} = wording;

export function createPairActions({store, services: {haptics}, prompts, reminders, needing, actionOf}) {
  const pairAction = (name, rule, onDone) => actionOf(name, needing(['products', 'pairs'], rule), onDone);

  const undo = pairAction('undo', undoMove, () => haptics.play('undo'));

  const undoable = (name, rule, feel, describe) =>
    pairAction(name, rule, (outcome) => {
      const {move, pastDate, shortOfBoxes} = outcome;
      haptics.play(pastDate ? 'warning' : feel);
      prompts.notify(shortOfBoxes ? done.withLastBox(describe(outcome)) : describe(outcome), {
        tone: pastDate ? 'danger' : 'plain',
        undo: () => undo(move),
      });
      if (move.pair) {
        reminders.requestPermissionOnce();
      }
    });

  const describeWear = ({move, pastDate}) =>
    pastDate
      ? done.wornPastDate
      : done.worn(findById(store.getState().products, move.productId)?.colorName, move.took?.lenses > 0);
  const describeDiscard = ({move}) => done.discarded(move.discarded.length);

  return {
    openPair: undoable('openPair', openPair, 'success', ({move}) =>
      move.pair.openedAt < store.getState().today ? done.pairAdded : done.opened,
    ),
    replacePair: undoable('replacePair', replacePair, 'discard', () => done.replaced),
    replaceLens: undoable('replaceLens', replaceLens, 'success', ({move}) =>
      done.lensReplaced(move.shortened?.to.discardBy),
    ),
    discardPair: undoable('discardPair', discardPair, 'discard', describeDiscard),
    discardExpired: undoable('discardExpired', discardExpired, 'discard', describeDiscard),
    wearPair: undoable('wearPair', wearPair, 'success', describeWear),
    wearToday: undoable('wearToday', wearToday, 'success', describeWear),
    wearOnDay: undoable('wearOnDay', wearOnDay, 'success', describeWear),
    removeWear: pairAction('removeWear', removeWear, ({restocked}) => prompts.notify(done.wearRemoved(restocked))),
  };
}
