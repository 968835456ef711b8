import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { minify } from '@swc/core';
import { build, type Plugin } from 'esbuild';

const ENTRY = 'src/index.ts';
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

const UNUSED_IN_BROWSERS = [
  // `Animated` holds on to React Native's own lists, 12 KB compressed. Every list here is a FlashList.
  /Animated(Flat|Section)List\.js$/,
  // The tabs ask whether native screens are on, and do without when there is no answer.
  /react-native-screens[/\\]/,
];

const withoutUnusedModules: Plugin = {
  name: 'without-unused-modules',
  setup(bundler) {
    for (const filter of UNUSED_IN_BROWSERS) {
      bundler.onLoad({ filter }, () => ({ contents: 'export default undefined' }));
    }
  },
};

/** SWC reuses the same few names in every function, which compresses 9 KB better than esbuild's. */
async function shortenNames(script: string) {
  const source = await readFile(script, 'utf8');
  const { code } = await minify(source, { module: true, mangle: true, compress: false });
  await writeFile(script, code);
}

/**
 * Bundles the app for browsers, and returns the addresses of the scripts that it starts with.
 * Metro, which builds for phones and serves development, keeps unused exports and loads up front
 * whatever two lazy parts share.
 */
export async function bundleWebApp(webDir: string) {
  const { metafile } = await build({
    entryPoints: [ENTRY],
    outdir: path.join(webDir, 'assets'),
    publicPath: '/app/assets',
    entryNames: '[name].[hash]',
    chunkNames: '[name].[hash]',
    assetNames: '[name].[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['chrome87', 'firefox90', 'safari15'],
    charset: 'utf8',
    legalComments: 'external',
    jsx: 'automatic',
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
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
    },
  });

  const scripts = Object.keys(metafile.outputs).filter((output) => output.endsWith('.js'));
  await Promise.all(scripts.map(shortenNames));

  const entry = Object.entries(metafile.outputs).find(([, file]) => file.entryPoint === ENTRY);
  if (!entry) throw new Error(`The bundle has no file for ${ENTRY}.`);
  const [file, { imports }] = entry;
  const addressOf = (output: string) => `/app/assets/${path.basename(output)}`;
  return {
    entry: addressOf(file),
    imported: imports
      .filter(({ kind }) => kind === 'import-statement')
      .map((chunk) => addressOf(chunk.path)),
  };
}
