/** Where the app states its level. Other callers send none, and are always served. */
export const API_LEVEL_HEADER = 'x-api-level';

/** Rises with a release whose API the apps before it would misread. */
export const API_LEVEL = 1;

/** An app below this is told to update. Raise it only once a phone build at that level is out. */
export const OLDEST_API_LEVEL = 1;
