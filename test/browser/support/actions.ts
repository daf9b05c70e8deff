import { expect } from '@playwright/test';

/** Presses the button with exactly this name, or whose name matches this pattern. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
