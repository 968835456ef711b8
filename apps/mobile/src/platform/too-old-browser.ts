/** The page's style sheet shows this only in a browser that cannot run the app. */
export const tooOldNotice = document.getElementById('too-old');

export const isTooOld = tooOldNotice !== null && getComputedStyle(tooOldNotice).display !== 'none';
