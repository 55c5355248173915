import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './app';

/** Runs in the page. Lists controls below the minimum touch size and text that leaves its box or the window. */
function listLayoutViolations() {
  const violations = [];
  for (const element of document.querySelectorAll('body div, body button, body input, h1, h2')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (!element.checkVisibility() || width === 0) continue;
    const description = element.getAttribute('aria-label') ?? element.textContent;
    if (
      element.matches('button, [role=radio], [role=checkbox], [role=tab]') &&
      Math.min(width, height) < 43.5
    )
      violations.push(`small target: ${description}`);
    const isText =
      element.dir === 'auto' && element.children.length === 0 && !element.matches('input');
    const isOutsideWindow =
      (left < -1 || right > innerWidth + 1) &&
      !element.closest('[role=radiogroup], [data-testid=horizontal-scroller]');
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    if (isText && (isClipped || isOutsideWindow)) violations.push(`overflow: ${description}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) violations.push('overflow: document');
  return violations;
}

/** Also saves a screenshot when SCREENSHOT_DIRECTORY is set. */
export async function assertScreenQuality({ page, getText }, screenshotName) {
  await expect(page.getByTestId('tap-guard')).toHaveCount(0);
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${screenshotName}.png` });

  await expect.soft(getText(/undefined|NaN|\b[a-z]+_[a-z]+\b/)).toHaveCount(0);
  expect.soft(await page.evaluate(listLayoutViolations)).toEqual([]);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect
    .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
    .toEqual([]);
}
