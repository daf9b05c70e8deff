import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT_DIRECTORY } from './build-server.ts';
import { generateServiceWorker } from './generate-service-worker.ts';

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
}

/** Exports and precompresses the web app. Metro's cache holds inlined EXPO_PUBLIC_ values, so a release clears it. */
export async function buildWebApp(outputDirectory: string, { clearsCache }: { clearsCache: boolean }): Promise<void> {
  const cacheArguments = clearsCache ? ['--clear'] : [];
  execFileSync('npx', ['expo', 'export', '--platform', 'web', ...cacheArguments, '--output-dir', outputDirectory], {
    cwd: join(ROOT_DIRECTORY, 'apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await generateServiceWorker(outputDirectory);
  const paths = await readdir(outputDirectory, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => /\.(js|css|html|json|ttf|wasm)$/.test(path))
      .map((path) => precompressFile(join(outputDirectory, path))),
  );
}
