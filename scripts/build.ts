/** Builds the deployable directory `dist/`: the server, its manifest and the precompressed web app. */
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleServer, ROOT_DIRECTORY, writeServerManifest } from './build-server.ts';
import { buildWebApp } from './build-web-app.ts';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dist');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await bundleServer(OUTPUT_DIRECTORY);
await writeServerManifest(OUTPUT_DIRECTORY);
await buildWebApp(join(OUTPUT_DIRECTORY, 'web'), { clearsCache: true });
console.log('Built dist/. Copy it to the server and run `npm ci && npm start` there.');
