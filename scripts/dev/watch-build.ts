import { EventEmitter, once } from 'node:events';
import { type BuildOptions, context, type Metafile, type Plugin } from 'esbuild';

/** Builds now and on each change, and resolves after the first good build. esbuild prints errors. */
export async function watchBuild(
  options: BuildOptions,
  onBuilt: (bundle: Metafile) => Promise<void>,
) {
  const builds = new EventEmitter();
  const afterBuild: Plugin = {
    name: 'after-build',
    setup: (bundler) =>
      bundler.onEnd(async ({ errors, metafile }) => {
        if (errors.length > 0 || !metafile) return;
        await onBuilt(metafile);
        builds.emit('built');
      }),
  };
  const plugins = [...(options.plugins ?? []), afterBuild];
  const bundler = await context({ ...options, metafile: true, plugins });
  await Promise.all([once(builds, 'built'), bundler.watch()]);
}
