import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'offline', include: ['frontend/offline/**/*.test.ts'] } },
      {
        test: {
          name: 'api',
          include: ['backend/test/**/*.test.ts'],
          globalSetup: 'backend/test/support/templateDatabase.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
