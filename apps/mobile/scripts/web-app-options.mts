import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { BuildOptions, Plugin } from 'esbuild';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));
export const ENTRY = 'src/index.ts';

/** The oldest browsers that run the app. The style sheet in public/index.html turns older ones away. */
export const FOR_OLDEST_BROWSERS = {
  target: ['chrome87', 'firefox90', 'safari15'],
  inject: [path.join(APP_DIR, 'src/platform/browser-polyfills.ts')],
};

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

const UNUSED_IN_BROWSERS = [
  // `Animated` holds on to React Native's own lists, 12 KB compressed. Every list here is a FlashList.
  /Animated(Flat|Section)List\.js$/,
  // The tabs ask whether native screens are on, and do without when there is no answer.
  /react-native-screens[/\\]/,
  // In development, Expo would look for Metro's reload sockets.
  /expo[/\\]src[/\\]async-require[/\\]setup\.ts$/,
];

const withoutUnusedModules: Plugin = {
  name: 'without-unused-modules',
  setup(bundler) {
    for (const filter of UNUSED_IN_BROWSERS) {
      bundler.onLoad({ filter }, () => ({ contents: 'export default undefined' }));
    }
  },
};

/**
 * How the app is bundled for browsers, in development and in a release alike. Metro, which builds
 * for phones, keeps unused exports and loads up front whatever two lazy parts share.
 */
export function webAppOptions(webDir: string, mode: 'development' | 'production') {
  const isDevelopment = mode === 'development';
  return {
    absWorkingDir: APP_DIR,
    entryPoints: [ENTRY],
    outdir: path.join(webDir, 'assets'),
    publicPath: '/app/assets',
    entryNames: '[name].[hash]',
    chunkNames: '[name].[hash]',
    assetNames: '[name].[hash]',
    bundle: true,
    splitting: true,
    minify: !isDevelopment,
    sourcemap: isDevelopment,
    metafile: true,
    format: 'esm',
    ...FOR_OLDEST_BROWSERS,
    charset: 'utf8',
    legalComments: 'external',
    jsx: 'automatic',
    jsxDev: isDevelopment,
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
    loader: { '.js': 'jsx', '.png': 'file', '.wav': 'file' },
    alias: {
      'react-native': 'react-native-web',
      'react-native-svg': './src/platform/browser-svg.ts',
      // Its published build is CommonJS, which would bring in the whole of react-native-web.
      '@shopify/flash-list': '@shopify/flash-list/src/index.ts',
    },
    plugins: [withoutUnusedModules],
    define: {
      __DEV__: String(isDevelopment),
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env.EXPO_OS': '"web"',
    },
  } satisfies BuildOptions;
}
