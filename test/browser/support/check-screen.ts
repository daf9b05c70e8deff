import { expectText } from './actions.ts';
import { expectAccessible } from './accessibility.ts';
import { captureGalleryImages, GALLERY_DIRECTORY } from './gallery.ts';

/**
 * Waits for `expectedText`, if given, and checks the accessibility of what the page shows. `screenName` is the path of
 * the screen's or sheet's file under `features/`, without its extension and with an optional `:state` suffix.
 */
export async function checkScreen(page, screenName, expectedText?) {
  if (expectedText) await expectText(page, expectedText);
  await (GALLERY_DIRECTORY ? captureGalleryImages(page, screenName) : expectAccessible(page, screenName));
}

/** Waits for the button, checks the screen that shows it, and presses it. */
export async function checkScreenAndPress(page, screenName, buttonName) {
  const button = page.getByRole('button', { name: buttonName, exact: true, disabled: false });
  await button.waitFor();
  await checkScreen(page, screenName);
  await button.click();
}
