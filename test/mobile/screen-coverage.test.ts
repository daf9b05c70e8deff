import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';

const FEATURES_DIRECTORY = resolve(import.meta.dirname, '../../apps/mobile/src/features');
const TOURS_DIRECTORY = resolve(import.meta.dirname, '../browser/screens');
/** The frame of the four operations tabs, not a screen of its own. */
const CONSOLE_FRAME_NAME = 'admin/console-screen';

function readFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => ({ name: path.slice(0, -extension.length), source: readFileSync(join(directory, path), 'utf8') }));
}

test('a browser test runs axe on every screen and sheet', () => {
  const tourSource = readFiles(TOURS_DIRECTORY, '.spec.ts')
    .map(({ source }) => source)
    .join();
  const screenNames = readFiles(FEATURES_DIRECTORY, '.tsx')
    .filter(({ name, source }) => /-(screen|sheet)$/.test(name) || /<Sheet\b/.test(source))
    .map(({ name }) => name)
    .filter((name) => name !== CONSOLE_FRAME_NAME);

  expect(screenNames).toContain('wallet/wallet-screen');
  expect(screenNames.filter((name) => !tourSource.includes(`'${name}`))).toEqual([]);
});
