/** Builds the deployable directory `dist/`: the server, its manifest and the precompressed web app. */
import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { bundleServer, ROOT_DIRECTORY, writeServerManifest } from './build-server.ts';
import { generateServiceWorker } from './generate-service-worker.ts';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dist');
const WEB_DIRECTORY = join(OUTPUT_DIRECTORY, 'web');

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await bundleServer(OUTPUT_DIRECTORY);
await writeServerManifest(OUTPUT_DIRECTORY);

// Metro's cache holds inlined EXPO_PUBLIC_ values, so a release is built without it.
execFileSync('npx', ['expo', 'export', '--platform', 'web', '--clear', '--output-dir', WEB_DIRECTORY], {
  cwd: join(ROOT_DIRECTORY, 'apps/mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
await generateServiceWorker(WEB_DIRECTORY);
const webFiles = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(
  webFiles
    .filter((path) => /\.(js|css|html|json|ttf|wasm)$/.test(path))
    .map((path) => precompressFile(join(WEB_DIRECTORY, path))),
);
console.log('Built dist/. Copy it to the server and run `npm ci && npm start` there.');
