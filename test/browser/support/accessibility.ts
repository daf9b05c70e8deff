import { expect } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  selectors: false,
};

/** Checks the page against WCAG 2.2 A and AA. A violation fails the test at its end. */
export async function expectAccessible(page, description) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (options) => {
    const results = await window.axe.run(options);
    return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, AXE_OPTIONS);
  expect.soft(violations, `Accessibility of ${description}`).toEqual([]);
}
