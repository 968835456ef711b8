// A thread cannot start from TypeScript, so this loads it when the server runs from source.
// The build writes the compiled `worker.ts` under this file's name instead.
import { require } from 'tsx/cjs/api';

require('./worker.ts', import.meta.url);
