import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/api}/src/**/*.test.ts', 'integration/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
