const doubleTap = {ms: 400, reach: 20};
// The clock can only be paused at a later time, and a slow machine takes a while to get the order.
const pauseAheadMs = 30_000;

function trackPointer() {
  const spotOf = ({pageX, pageY, timeStamp}) => ({pageX, pageY, timeStamp});
  window.addEventListener('mousemove', (event) => (window.fingerAt = spotOf(event)), true);
  window.addEventListener('click', (event) => event.isTrusted && (window.lastTap = spotOf(event)), true);
}

function msUntilTapCounts({ms, reach}) {
  const {fingerAt, lastTap} = window;
  const isNear = lastTap && Math.hypot(fingerAt.pageX - lastTap.pageX, fingerAt.pageY - lastTap.pageY) <= reach;
  return isNear ? Math.ceil(lastTap.timeStamp + ms - performance.now()) : 0;
}

export async function createFinger(page) {
  await page.addInitScript(trackPointer);
  const pauseClock = async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + pauseAheadMs);

  return {
    pauseClock,

    // The app takes a second tap on the same spot for a double tap, so that much time is let pass first.
    async tap(target) {
      await target.hover();
      const wait = await page.evaluate(msUntilTapCounts, doubleTap);
      if (wait > 0) {
        await page.clock.fastForward(wait);
      }
      await target.click();
    },

    // The second tap lands 150 ms later on whatever is under the finger once `shown` has appeared.
    async doubleTap(target, shown) {
      await target.hover();
      await pauseClock();
      await target.click();
      await shown?.waitFor();
      await page.clock.fastForward(150);
      await page.mouse.down({clickCount: 2});
      await page.mouse.up({clickCount: 2});
      await page.clock.resume();
    },
  };
}
