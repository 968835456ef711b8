import { buildStale } from './build/build-stale';
import { runScript } from './lib/run-script';

runScript(() => buildStale(process.argv.slice(2)));
