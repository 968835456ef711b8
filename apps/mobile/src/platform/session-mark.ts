// A phone's storage is cleared only by its owner, who then expects to be signed out.

/** Whether the server has left word of a session here. That outlasts Safari's clearing of storage. */
export const hasSessionMark = (): boolean => false;

export const dropSessionMark = (): void => undefined;
