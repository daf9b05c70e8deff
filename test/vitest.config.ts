import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['**/*.test.ts'],
    exclude: ['node_modules', 'acceptance', 'browser'],
    globalSetup: 'support/template-database.ts',
    // Files share a worker's loaded modules. Each one still has its own database and server.
    isolate: false,
    maxWorkers: 2,
    slowTestThreshold: 60_000,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
