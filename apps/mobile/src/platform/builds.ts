// A phone gets a new build from its store, so there is never one to move to here.

/** The server's web build, if it is not this one. Its first scripts are downloaded by then. */
export const findOtherBuild = (): Promise<string | undefined> => Promise.resolve(undefined);

export const moveToBuild: (build: string) => void = () => undefined;

/** False in a browser that blocks storage, where a reload loses the cart and any unsent taps. */
export const survivesReload = true as boolean;

/** Whether this tab has already left that build, or set out for it. */
export const hasTriedBuild: (build: string) => boolean = () => false;

/** Whether this tab came to its build by moving from another. */
export const hasMovedHere = (): boolean => false;

/** How long nobody has touched the page. Without end, while it is out of sight. */
export const untouchedMs = (): number => 0;
