import { get, set } from 'idb-keyval';
import type * as Native from './large-storage';

export const largeStorage: typeof Native.largeStorage = { get, set };
