import {wording} from '../Wording';

// What every action of the wearer's has in common.
export function createPerform({store, collections, queue, prompts}) {
  const underWay = new Set();

  // A second tap while the first is still at work has no effect.
  async function once(key, task) {
    if (underWay.has(key)) {
      return {refused: 'busy'};
    }
    underWay.add(key);
    try {
      return await task();
    } finally {
      underWay.delete(key);
    }
  }

  function explain(outcome) {
    const reason = wording.refusals[outcome.refused];
    if (reason) {
      prompts.notify(reason, {tone: 'danger'});
    }
    return outcome;
  }

  // A collection that could not be read looks empty, so a rule that relies on it must not run.
  const needing = (names, rule) => (data, input, context) => {
    const refused = collections.lockOn(names);
    return refused ? {refused} : rule(data, input, context);
  };

  // Runs a rule, puts its warnings to the wearer, and says why if it is refused.
  async function perform(rule, input) {
    const outcome = await queue.run(rule, input);
    if (!outcome.warnings) {
      return explain(outcome);
    }
    const agreed = await prompts.ask(wording.warningQuestion(outcome.warnings, store.getState().formats));
    return agreed ? perform(rule, {...input, confirmed: true}) : {refused: 'declined'};
  }

  // Makes an action of a rule. `onDone` hears only of changes that reached the disk.
  const actionOf = (name, rule, onDone) => (input) =>
    once(name + JSON.stringify(input), async () => {
      const outcome = await perform(rule, input);
      if (outcome.changes) {
        onDone?.(outcome, input);
      }
      return outcome;
    });

  return {once, explain, needing, perform, actionOf};
}
