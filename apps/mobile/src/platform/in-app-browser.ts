/** Whether this is a page inside another app, such as Messenger, which neither saves files nor prints. */
export const isInAppBrowser = false as boolean;
