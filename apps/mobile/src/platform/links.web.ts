import type * as Native from './links';

export { callPhone } from './call-phone';

// In the same tab: a new one, opened after waiting for the server, is blocked as a pop-up.
export const openPaymentPage: typeof Native.openPaymentPage = (url) => {
  window.location.assign(url);
  return Promise.resolve();
};
