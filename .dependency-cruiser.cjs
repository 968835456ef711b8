const TESTS = '\\.test\\.tsx?$';
const SERVER = '^apps/server/src';
const MOBILE = '^apps/mobile/src';

/** The app's folders, from the top. Each imports only from those after it. */
const APP_LAYERS = ['navigation', 'features', 'forms', 'shell', 'data', 'ui', 'i18n', 'platform'];

/** The server's features, from the top. Each imports only from the rows after its own. */
const SERVER_ROWS = [
  'checkout discovery live privacy reports',
  'delivery money',
  'orders',
  'menu promotions',
  'places restaurants',
  'people',
  'media notifications system',
].map((row) => row.replaceAll(' ', '|'));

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
    comment: 'The rules do no I/O: they import only each other and three pure libraries.',
    from: { path: '^packages/domain/', pathNot: TESTS },
    to: { pathNot: ['^packages/domain/', installed('fastest-levenshtein', 'luxon', 'yup')] },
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
    from: { path: `${SERVER}/infra/`, pathNot: TESTS },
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
  ...SERVER_ROWS.map((row, index) => ({
    name: 'features-import-only-downwards',
    comment: 'A change reaches a feature above through followers.ts.',
    from: { path: `${SERVER}/features/(${row})/`, pathNot: TESTS },
    to: {
      path: `${SERVER}/features/`,
      pathNot: `${SERVER}/features/(${['$1', ...SERVER_ROWS.slice(index + 1)].join('|')})/`,
    },
  })),
  {
    name: 'every-feature-has-a-row',
    from: { path: `${SERVER}/` },
    to: { path: `${SERVER}/features/(?!(${SERVER_ROWS.join('|')})/)` },
  },
  {
    name: 'areas-stay-apart',
    comment: 'An area of the app imports only from common/. navigation/ puts areas together.',
    from: { path: `${MOBILE}/features/(?!common/)([^/]+)/` },
    to: { path: `${MOBILE}/features/`, pathNot: `${MOBILE}/features/($1|common)/` },
  },
  {
    name: 'common-knows-no-area',
    from: { path: `${MOBILE}/features/common/` },
    to: { path: `${MOBILE}/features/(?!common/)` },
  },
  ...APP_LAYERS.map((layer, index) => ({
    name: `${layer}-imports-only-downwards`,
    from: { path: `${MOBILE}/${layer}/`, pathNot: TESTS },
    to: { path: `${MOBILE}/`, pathNot: `${MOBILE}/(${APP_LAYERS.slice(index).join('|')})/` },
  })),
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
    name: 'stored-things-have-versions',
    comment:
      'Keep things on the device through data/stored.ts, so that later builds can read them.',
    from: {
      path: `${MOBILE}/`,
      pathNot: [`${MOBILE}/(platform/|data/(stored|query-client)\\.ts|i18n/language\\.ts)`, TESTS],
    },
    to: { path: `${MOBILE}/platform/storage\\.ts` },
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
