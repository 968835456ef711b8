import type { Menu, ServerInfo } from '@food-delivery/contract';

/** What the server put into a restaurant link's page, which saves asking for it. A phone has no page. */
export const pageData = undefined as { info: ServerInfo; menu: Menu } | undefined;

/** The dish that was tapped in that page before the app had started. It is given only once. */
export const takeEarlyTap = (): string | undefined => undefined;
