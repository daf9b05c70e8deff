import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pressButton } from './actions.ts';

/** Selects each tab in turn, such as a console tab and then one of its sections. */
export async function openTabs(page, ...names) {
  for (const name of names) await page.getByRole('tab', { name }).click();
}

/** Presses a button of the open sheet, and waits until no sheet is open. */
export async function closeSheet(page, buttonName = 'Close') {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function chooseFile(page, buttonName, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  const mimeType = name.endsWith('.png') ? 'image/png' : 'text/csv';
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path());
}
