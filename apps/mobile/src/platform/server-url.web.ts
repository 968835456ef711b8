import type * as Native from './server-url';

export const serverUrl: typeof Native.serverUrl = window.location.origin;
