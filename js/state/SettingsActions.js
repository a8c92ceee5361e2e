import {changeSettings, replaceCase} from '../rules/Settings';
import {collectionNames, emptyCollections} from '../storage/Schemas';
import {wording} from '../Wording';

// Coins cost money, so the ledger stays.
const erasable = collectionNames.filter((name) => name !== 'ledger');

const eraseAll = () => ({changes: emptyCollections(erasable), erasing: true});

export function createSettingsActions(parts) {
  const {services, collections, prompts, photos, queue, reminders, explain, perform, actionOf} = parts;

  const change = actionOf('changeSettings', changeSettings, (_, fields) => {
    if (fields.notificationsOn) {
      reminders.requestPermission();
    } else if (fields.caseReminderOn) {
      reminders.requestPermissionOnce();
    }
  });

  async function eraseLeftovers(data) {
    await collections.removeSetAside(erasable);
    await photos.sweep(data);
  }

  return {
    changeSettings: change,

    replaceCase: actionOf('replaceCase', replaceCase, ({replacedBefore}) =>
      prompts.notify(wording.done.caseReplaced, {undo: () => change({caseReplacedOn: replacedBefore})}),
    ),

    async deleteAllData() {
      const outcome = (await prompts.ask(wording.eraseQuestion)) ? await perform(eraseAll) : {refused: 'declined'};
      if (outcome.changes) {
        prompts.notify(wording.done.erased);
        await Promise.allSettled([reminders.sync(), services.notifier.clearShown()]);
        await queue.read(eraseLeftovers).catch(() => explain({refused: 'erasedInPart'}));
      }
      return outcome;
    },
  };
}
