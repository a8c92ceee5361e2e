import {expect, test} from './support/Fixture';

const unavailable = 'Store unavailable, try again.';
const smallPack = 'Buy 5 coins for $0.99';
const expectBalance = (page, text) => expect(page.getByTestId('balance')).toHaveText(text);

// With the clock paused, the store takes exactly the time that is let pass here.
async function buy({app, page}, outcome, ms = 1000) {
  await app.dev('setStoreOutcome', outcome);
  await app.tap(smallPack);
  await expect(app.button(smallPack)).toBeDisabled();
  await page.clock.fastForward(ms);
}

test('only a confirmed purchase adds coins, and only once', async ({app, page}) => {
  await app.launch();
  await app.tap(app.balance);
  await expect(app.text(/live on this device.*cannot be restored.*lost if you delete the app/)).toBeVisible();
  await expect(app.button(/^Buy/)).toHaveText(['$0.99', '$2.49', '$4.99']);
  await app.pauseClock();
  await buy({app, page}, 'confirm');
  await expectBalance(page, '5 coins');
  await buy({app, page}, 'refuse');
  await expect(app.alert(unavailable)).toBeVisible();

  for (const outcome of ['duplicate', 'cancelled', 'pending']) {
    await buy({app, page}, outcome);
    await expect(app.button(smallPack)).toBeEnabled();
    await expect(app.alert(), outcome).toHaveCount(0);
    await expectBalance(page, '5 coins');
  }
  await expect(app.text(/waiting for approval/)).toBeVisible();
  await app.dev('approvePending');
  await expectBalance(page, '10 coins');
  await expect(app.text(/waiting for approval/)).toBeHidden();
  await page.clock.resume();
  await app.relaunch();
  await app.tap(app.balance);
  await expect(app.text('+5')).toHaveCount(2);
});

test('the wait ends at 15 seconds, and a confirmation at 20 is still credited', async ({app, page}) => {
  await app.launch();
  await app.tap(app.balance);
  await app.button(smallPack).waitFor();
  await app.pauseClock();
  for (const outcome of ['noAnswer', 'late']) {
    await buy({app, page}, outcome, 14_900);
    await expect(app.alert()).toHaveCount(0);
    await page.clock.fastForward(100);
    await expect(app.alert(unavailable)).toBeVisible();
    await expectBalance(page, '0 coins');
  }
  await page.clock.fastForward(5000);
  await expectBalance(page, '5 coins');
  await expect(app.alert()).toHaveCount(0);
});

test('an unreachable store can be tried again, and a missing one says the same', async ({app, page}) => {
  await app.launch({}, {setStoreOutcome: 'offline'});
  await app.tap(app.balance);
  await expect(app.alert(unavailable)).toBeVisible();
  await app.dev('setStoreOutcome', 'confirm');
  await app.tap('Try again');
  await expect(app.button(smallPack)).toBeVisible();

  await app.dev('setStoreOutcome', 'none');
  await app.relaunch();
  await app.tap(app.balance);
  await expect(app.alert(unavailable)).toBeVisible();
  await expect(app.button(/^Buy/)).toHaveCount(0);
  await expectBalance(page, '0 coins');
});
