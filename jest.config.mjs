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
  testMatch: ['**/src/**/*.test.ts'],
};

/**
 * Every server test runs on both engines, except `x.postgres.test.ts` and `x.embedded.test.ts`.
 * @param {string} engine
 * @param {string} otherEngine
 */
const server = (engine, otherEngine) => ({
  ...node,
  displayName: `server-${engine}`,
  roots: ['<rootDir>/apps/server'],
  testPathIgnorePatterns: ['/node_modules/', `\\.${otherEngine}\\.test\\.ts$`],
  globals: { TEST_ENGINE: engine },
  globalSetup: `<rootDir>/apps/server/test/set-up-${engine}.ts`,
});

/** @type {import('jest').Config} */
export default {
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'packages', roots: ['<rootDir>/packages'] },
    server('postgres', 'embedded'),
    server('embedded', 'postgres'),
    // These stop and start the built server and a PostgreSQL of their own.
    {
      ...node,
      displayName: 'outage',
      roots: ['<rootDir>/apps/server/test/soak'],
      testMatch: ['**/*.test.ts'],
    },
    ...phones,
  ],
};
