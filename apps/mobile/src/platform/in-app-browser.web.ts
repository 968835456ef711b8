import type * as Native from './in-app-browser';

// Such a browser ignores a download without a word, so only its name can tell. "wv" is any Android WebView.
export const isInAppBrowser: typeof Native.isInAppBrowser =
  /FBAN|FBAV|FB_IAB|Instagram|; wv\)/.test(navigator.userAgent);
