import fc from 'fast-check';
import {runSteps} from '../Run';
import {anyStep} from '../Steps';

// For a long run: FAULT_ACTIONS=100000 npx jest test/faults
const actions = Number(process.env.FAULT_ACTIONS ?? 2000);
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

test.each(['before', 'after'])(
  'a kill just %s each write in turn keeps every invariant',
  async (kill) => {
    const steps = fc.sample(anyStep, {seed, numRuns: 50}).map((step) => ({...step, fault: {}}));
    const writes = await runSteps(steps);
    const kills = writes.flatMap((count, index) => Array.from({length: count}, (_, atWrite) => ({index, atWrite})));
    expect(kills).not.toEqual([]);
    for (const {index, atWrite} of kills) {
      await runSteps(steps.with(index, {...steps[index], fault: {kill, atWrite}}).slice(0, index + 5));
    }
  },
  timeLimit,
);
