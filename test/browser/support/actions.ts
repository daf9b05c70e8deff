import { expect } from '@playwright/test';

/** Presses the button with exactly this name, or whose name matches this pattern. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true, disabled: false }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Navigates as the browser's Forward button does, which is much faster than loading the app again. */
export function openPath(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
