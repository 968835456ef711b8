import path from 'node:path';
import { fileURLToPath } from 'node:url';

const rootDir = path.dirname(fileURLToPath(import.meta.url));

/** The libraries with native code. Each has a file in test/fakes, named without its scope. */
const faked = [
  '@maplibre/maplibre-react-native',
  '@react-native-community/netinfo',
  'burnt',
  'expo-audio',
  'expo-clipboard',
  'expo-crypto',
  'expo-file-system',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'expo-web-browser',
  'react-native-image-crop-picker',
  'react-native-mmkv',
];

/**
 * @param {'ios' | 'android'} platform
 * @param {string[]} tests
 * @returns {import('jest').Config}
 */
const project = (platform, tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  // Jest follows imports only within its roots, when it looks for the tests of a change.
  roots: ['<rootDir>', '<rootDir>/../../packages'],
  testMatch: tests.map((pattern) => `<rootDir>/${pattern}.test.{ts,tsx}`),
  testEnvironment: '<rootDir>/test/environment.mjs',
  globalSetup: '<rootDir>/test/start-shared-server.ts',
  globalTeardown: '<rootDir>/test/remove-shared-server.ts',
  setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  transform: {
    // The preset's own entry, which finds no Babel config when Jest runs from the repository's root.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@maplibre|partysocket)',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    // The build that Metro picks. The CommonJS one exports a module object as its WebSocket.
    '^partysocket/ws$': '<rootDir>/../../node_modules/partysocket/dist/ws.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...Object.fromEntries(
      faked.map((name) => [`^${name}$`, `<rootDir>/test/fakes/${path.posix.basename(name)}`]),
    ),
  },
});

export const projects = [
  // ESLint lets only platform/ and ui/ ask which phone this is. The acceptance checks add a walk
  // through each person's screens, for what navigation and React Native do differently on iOS.
  project('ios', ['src/{platform,ui}/**/*', 'test/acceptance']),
  project('android', ['{src,test}/**/*']),
];

export default { testTimeout: 60_000, projects };
