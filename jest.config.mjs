import { projects as phones } from './apps/mobile/jest.config.mjs';

/** @satisfies {import('jest').Config} */
const node = {
  transform: {
    '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }],
  },
  // These are published only as ES modules, which Jest cannot load untransformed.
  transformIgnorePatterns: [
    '/node_modules/(?!(.*/)?(cookie|expo-server-sdk|content-disposition|@maplibre|@mapbox|pbf|osm-pbf-parser-node|kdbush)/)',
  ],
  // Jest follows imports only within its roots, when it looks for the tests of a change.
  roots: ['<rootDir>/apps/server', '<rootDir>/packages'],
};

/**
 * Every server test runs on both engines, except `x.postgres.test.ts` and `x.embedded.test.ts`,
 * and `x.unit.test.ts`, which needs no database.
 * @param {string} engine
 * @param {string} otherEngine
 */
const server = (engine, otherEngine) => ({
  ...node,
  displayName: `server-${engine}`,
  testMatch: ['<rootDir>/apps/server/src/**/*.test.ts'],
  testPathIgnorePatterns: [`\\.(unit|${otherEngine})\\.test\\.ts$`],
  globals: { TEST_ENGINE: engine },
  globalSetup: `<rootDir>/apps/server/test/set-up-${engine}.ts`,
});

/** @type {import('jest').Config} */
export default {
  // Only to end a test that hangs: steps share the cores, and a test can be slowed many times over.
  testTimeout: 180_000,
  // Any limit makes Jest use a worker even on one core. It can end a worker that a failed test has
  // left with something open, where it would itself wait for ever.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...node,
      displayName: 'unit',
      testMatch: ['<rootDir>/packages/*/src/**/*.test.ts', '**/*.unit.test.ts'],
    },
    server('postgres', 'embedded'),
    server('embedded', 'postgres'),
    // These stop and start the built server and a PostgreSQL of their own.
    {
      ...node,
      displayName: 'outage',
      testMatch: ['<rootDir>/apps/server/test/soak/**/*.test.ts'],
    },
    ...phones,
  ],
};
