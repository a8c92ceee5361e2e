import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from './support/Fixture';
import {hazel, pair} from './support/Records';
import {tours} from './support/Tours';

// The page has no frames, so legacy mode checks the same without opening a second page.
async function seriousFindings(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`));
}

// axe needs timers and a toast must outlast it, so the paused clock creeps until axe is done.
async function findingsInSlowMotion(page) {
  let done = false;
  const findings = seriousFindings(page).finally(() => (done = true));
  const creep = () => page.clock.runFor(10).then(() => done);
  await expect.poll(creep, {intervals: [100], timeout: 0}).toBe(true);
  return findings;
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme`, () => {
    test.use({colorScheme});
    test.slow();

    for (const {title, walk} of tours) {
      test(title, async ({app, page}) => {
        await walk(app, async (shown) => expect.soft(await seriousFindings(page), `at ${shown}`).toEqual([]));
      });
    }

    test('the toasts', async ({app, page}) => {
      await app.launch({products: [{...hazel, sealedBoxes: 0}], pairs: [pair(hazel, -31)]});
      await app.tap(app.card('Hazel Glow'));
      await app.pauseClock();
      for (const [toast, ...targets] of [
        [app.alert('No sealed boxes left'), 'Open new pair'],
        [app.alert('Logged on an expired pair'), 'Log wear today'],
        [app.toast.getByText('1 pair discarded'), 'Discard pair'],
        [app.toast.getByText('Product deleted'), 'Delete', app.dialog().getByRole('button', {name: 'Delete'})],
      ]) {
        await app.tap(...targets);
        await toast.waitFor();
        expect.soft(await findingsInSlowMotion(page), `at ${toast}`).toEqual([]);
        await expect(toast).toBeVisible();
      }
    });
  });
}
