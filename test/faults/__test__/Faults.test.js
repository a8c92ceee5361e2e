import fc from 'fast-check';
import {runSteps} from '../Run';
import {anyStep, kinds} from '../Steps';

// For a long run: FAULT_ACTIONS=100000 npx jest test/faults
const actions = Number(process.env.FAULT_ACTIONS ?? 3000);
const seed = Number(process.env.FAULT_SEED ?? 1);
const stepsPerRun = 100;
const timeLimit = 60_000 + actions * 20;

test(
  `${actions} random actions under faults keep every invariant`,
  async () => {
    // Every run has its full length, and a failing one still shrinks by skipping steps.
    const skippable = fc.noBias(fc.option(anyStep, {freq: Number.MAX_SAFE_INTEGER}));
    const script = fc.array(skippable, {minLength: stepsPerRun, maxLength: stepsPerRun});
    const holds = fc.asyncProperty(script, async (steps) => {
      await runSteps(steps.filter(Boolean));
    });
    await fc.assert(holds, {seed, numRuns: Math.ceil(actions / stepsPerRun), includeErrorInReport: true});
  },
  timeLimit,
);

// What must come first for a step to have anything to write.
const leadUps = {restore: ['add', 'export', 'edit'], dropScan: ['scanBox'], deleteAllData: ['add'], add: ['scanBox']};

test.each(['before', 'after'])(
  'a kill just %s each write of each action keeps every invariant',
  async (kill) => {
    const killed = new Set();
    for (const kind of kinds) {
      for (const {dice} of fc.sample(anyStep, {seed, numRuns: 4})) {
        const script = [...(leadUps[kind] ?? []), kind, 'undo'];
        const steps = script.map((each) => ({kind: each, dice, taps: 1, answer: true, fault: {}}));
        for (const [index, writes] of (await runSteps(steps)).entries()) {
          for (let atWrite = 0; atWrite < writes; atWrite++) {
            await runSteps(steps.with(index, {...steps[index], fault: {kill, atWrite}}));
            killed.add(script[index]);
          }
        }
      }
    }
    expect([...killed]).toEqual(expect.arrayContaining(['wearToday', 'undo', 'buyPack', 'generateReview', 'restore']));
  },
  timeLimit,
);
