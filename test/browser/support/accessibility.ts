import { expect } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

/** Checks the current screen against WCAG 2.2 A and AA. A violation fails the test at its end. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window.axe.run(options), AXE_OPTIONS);
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, `Accessibility of ${page.url()}`).toEqual([]);
}

/** Waits for the button, checks the screen that shows it, and presses it. */
export async function checkScreenAndPress(page, buttonName) {
  const button = page.getByRole('button', { name: buttonName, exact: true, disabled: false });
  await button.waitFor();
  await expectAccessible(page);
  await button.click();
}
