/** Lets the app open with no network. A phone's build already carries all of its code. */
export const keepShellOffline: () => void = () => undefined;

/** Starts again with the code that the server has now. */
export const reloadApp: () => void = () => undefined;
