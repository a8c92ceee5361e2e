import uuid from 'react-native-uuid';
import {createStore} from 'zustand/vanilla';
import {dayOf} from '../rules/Days';
import {createFormats} from '../services/Region';
import {createCollections} from '../storage/Collections';
import {collectionNames, emptyCollections} from '../storage/Schemas';
import {createBackupActions} from './BackupActions';
import {createCoinActions} from './CoinActions';
import {createLifecycle} from './Lifecycle';
import {createPairActions} from './PairActions';
import {createPerform} from './Perform';
import {createPhotos} from './Photos';
import {createProductActions} from './ProductActions';
import {createPrompts} from './Prompts';
import {createQueue} from './Queue';
import {createReminders} from './Reminders';
import {createSettingsActions} from './SettingsActions';

// Everything below the screens: the store that they read and the actions that they call.
export function createApp(services) {
  const store = createStore(() => ({
    ...emptyCollections(collectionNames),
    ready: false,
    today: dayOf(services.clock.now()),
    formats: createFormats(services.region.read()),
    notificationsAllowed: null,
    toast: null,
    toastHeld: false,
    question: null,
  }));
  const newId = () => uuid.v4();
  const collections = createCollections(services.storage, newId);
  const prompts = createPrompts(store);
  const photos = createPhotos({services, collections, newId});
  const queue = createQueue({store, services, collections, photos, prompts, newId});
  const reminders = createReminders({store, services, collections, queue});
  const parts = {store, services, collections, prompts, photos, queue, reminders};
  const forActions = {...parts, ...createPerform(parts)};

  const actions = {
    ...prompts,
    ...createProductActions(forActions),
    ...createPairActions(forActions),
    ...createCoinActions(forActions),
    ...createSettingsActions(forActions),
    ...createBackupActions(forActions),
  };
  return {store, services, actions, ...createLifecycle(parts, actions)};
}
