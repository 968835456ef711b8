import { fileURLToPath } from 'node:url';
import path from 'node:path';

/** The repository's top folder. */
export const ROOT = path.resolve(fileURLToPath(import.meta.url), '../../..');
