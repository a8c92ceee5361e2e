import {expect, test} from './support/Fixture';
import {tours} from './support/Tours';

// Controls and texts that cross the screen's sides, and texts wider than their own box.
// Rows of chips scroll sideways by design, and an ellipsis is a deliberate cut.
function sidewaysOverflow() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const hasText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const isSpilling = (element) =>
    hasText(element) &&
    element.scrollWidth > element.clientWidth + 1 &&
    getComputedStyle(element).textOverflow !== 'ellipsis';
  return [...document.body.querySelectorAll(':not([aria-hidden="true"], [aria-hidden="true"] *)')]
    .filter((element) => hasText(element) || element.matches('[role], input, textarea'))
    .filter((element) => !scrollsSideways(element.closest('[role="checkbox"]')))
    .filter((element) => {
      const {left, right} = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1 || isSpilling(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

test.describe('nothing overflows sideways at 320 wide with 200% text', () => {
  test.use({viewport: {width: 320, height: 640}});
  test.slow();

  for (const {title, walk} of tours) {
    test(title, async ({app, page}) => {
      const inspect = async (shown) => expect.soft(await page.evaluate(sidewaysOverflow), `at ${shown}`).toEqual([]);
      await walk(app, inspect, {setTextZoom: 2});
      const size = await app
        .dialog()
        .getByRole('heading')
        .evaluate((text) => getComputedStyle(text).fontSize);
      expect(parseFloat(size), 'the text is enlarged').toBeGreaterThan(26);
    });
  }
});
