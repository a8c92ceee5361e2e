import pLimit from 'p-limit';
import {dayOf} from '../rules/Days';
import {wording} from '../Wording';

// The one path for every change: a pure rule, one atomic write, then the new state.
export function createQueue({store, services, collections, photos, prompts, newId}) {
  const inTurn = pLimit(1);
  const toldOf = new Set();

  async function readMissing() {
    const {values, problems} = await collections.readMissing();
    if (Object.keys(values).length > 0) {
      store.setState({...values, ready: true});
    }
    const untold = problems.filter(({name, problem}) => !toldOf.has(name + problem));
    if (untold.length > 0) {
      untold.forEach(({name, problem}) => toldOf.add(name + problem));
      prompts.ask(wording.loadNotice(untold));
    }
  }

  async function commit(rule, input) {
    await readMissing();
    const instant = services.clock.now();
    const context = {today: dayOf(instant), now: new Date(instant).toISOString(), newId};
    const before = store.getState();
    const outcome = rule(before, input, context);
    if (!outcome.changes) {
      return outcome;
    }
    const refused = await collections.write(outcome.changes, before, outcome);
    if (refused) {
      return {refused};
    }
    // The day is read again, because it may have ended during the write.
    store.setState({...outcome.changes, today: dayOf(services.clock.now())});
    await photos.removeDropped(before, store.getState());
    return outcome;
  }

  return {
    // Resolves with the rule's outcome: {changes} once they are on disk, {warnings} or {refused}.
    run: (rule, input) => inTurn(commit, rule, input),
    // Runs a task on the loaded data while nothing else can change it.
    read: (task) => inTurn(() => readMissing().then(() => task(store.getState()))),
  };
}
