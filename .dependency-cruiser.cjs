const TESTS = '\\.test\\.tsx?$';
const SERVER = '^apps/server/src';
const MOBILE = '^apps/mobile/src';

/** @param {string[]} names */
const installed = (...names) => `(^|/)node_modules/(${names.join('|')})/`;

const DEVICE_LIBRARIES = installed(
  '@maplibre/[^/]+',
  '@react-native-community/netinfo',
  'burnt',
  'expo-audio',
  'expo-clipboard',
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
  'maplibre-gl',
  'react-native-image-crop-picker',
  'react-native-mmkv',
);

/** @type {import('dependency-cruiser').IForbiddenRuleType[]} */
const rules = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true },
  },
  {
    name: 'domain-is-pure',
    comment: 'The rules do no I/O: they import only each other and luxon.',
    from: { path: '^packages/domain/', pathNot: TESTS },
    to: { pathNot: ['^packages/domain/', installed('luxon')] },
  },
  {
    name: 'contract-needs-only-domain-and-yup',
    from: { path: '^packages/contract/', pathNot: TESTS },
    to: { pathNot: ['^packages/(contract|domain)/', installed('yup')] },
  },
  {
    name: 'apps-stay-apart',
    comment: 'The server and the app share code only through packages/.',
    from: { path: '^apps/([^/]+)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'foundations-know-no-feature',
    from: { path: [`${SERVER}/infra/`, `${MOBILE}/(data|ui|platform)/`], pathNot: TESTS },
    to: { path: '^apps/[^/]+/src/features/' },
  },
  {
    name: 'features-meet-at-index',
    comment: "A server feature uses another only through that feature's index.ts.",
    from: { path: `${SERVER}/features/([^/]+)/`, pathNot: TESTS },
    to: {
      path: `${SERVER}/features/[^/]+/`,
      pathNot: [`${SERVER}/features/$1/`, `${SERVER}/features/[^/]+/index\\.ts$`],
    },
  },
  {
    name: 'features-meet-in-public',
    // Not an index.ts, which would pull a whole feature into the first screen's script.
    comment: 'An app feature uses only what another keeps in its public/ folder.',
    from: { path: `${MOBILE}/features/([^/]+)/`, pathNot: TESTS },
    to: {
      path: `${MOBILE}/features/[^/]+/`,
      pathNot: [`${MOBILE}/features/$1/`, `${MOBILE}/features/[^/]+/public/`],
    },
  },
  {
    name: 'sql-stays-in-stores',
    from: { pathNot: ['-store\\.ts$', `${SERVER}/infra/`, '/migrations/', '/test/', TESTS] },
    to: { path: installed('kysely', 'pg') },
  },
  {
    name: 'devices-stay-in-platform',
    comment: 'Each has a web twin in platform/; imported elsewhere, it can crash the web build.',
    from: { path: `${MOBILE}/`, pathNot: [`${MOBILE}/platform/`, TESTS] },
    to: { path: DEVICE_LIBRARIES },
  },
  {
    name: 'ui-never-fetches',
    from: { path: `${MOBILE}/ui/`, pathNot: TESTS },
    to: { path: `${MOBILE}/data/` },
  },
  {
    name: 'imports-resolve',
    comment: 'An import that cannot be followed would slip past every rule above.',
    from: {},
    to: { couldNotResolve: true },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    // Imports of types alone count too.
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'react-native', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
