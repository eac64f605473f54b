import { AxeBuilder } from '@axe-core/playwright';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
function layoutFaults() {
  const inFront = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('aside, [aria-hidden=true]'),
    );
  const tooSmall = (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44;
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const isClipped = (text) => {
    const { left, right } = text.getBoundingClientRect();
    const isOutside = (left < 0 || right > innerWidth) && !scrollsSideways(text);
    return !text.closest('.paper-map') && (isOutside || text.scrollWidth > text.clientWidth + 1);
  };
  const breaksAWord = ({ firstChild }) =>
    [...(firstChild?.data ?? '').matchAll(/[\p{L}\d]+/gu)].some(({ index, 0: word }) => {
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + word.length);
      return range.getClientRects().length > 1;
    });
  const texts = inFront('[dir=auto]:not(input, textarea)');
  return [
    ...inFront('button, input, textarea, [role=tab], [role=button], [aria-checked]')
      .filter(tooSmall)
      .map((control) => `small target: ${control.ariaLabel}`),
    ...texts.filter(isClipped).map((text) => `clipped: ${text.textContent}`),
    ...texts.filter(breaksAWord).map((text) => `broken word: ${text.textContent}`),
  ];
}

/** What axe, and a ruler, find wrong with the screen in front. */
export async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA)
    .analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...found, ...(await page.evaluate(layoutFaults))];
}
