// A process cannot start from TypeScript, so this loads it when the server runs from source.
// The build writes the compiled `reader/main.ts` under this file's name instead.
import { require } from 'tsx/cjs/api';

require('./reader/main.ts', import.meta.url);
