const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const { transformSync, version } = require('esbuild');
const { extname } = require('node:path');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.mjs': 'js' };

/** A Jest transformer for files without Flow. Babel takes about a minute for them while its cache is empty. */
module.exports = {
  getCacheKey: createCacheKeyFunction([require.resolve('./esbuild-transformer.cjs')], [version]),
  process: (source, sourcefile) =>
    transformSync(source, {
      // In an .mjs file, a default import would be the whole CommonJS module, as in Node.
      sourcefile: sourcefile.replace(/\.mjs$/, '.js'),
      loader: LOADERS[extname(sourcefile)],
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcemap: true,
    }),
};
