import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: ['test/support/global-setup.ts', 'test/support/production-server.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    // Keeps the pools of all workers within PostgreSQL's default of 100 connections.
    maxWorkers: 3,
  },
});
