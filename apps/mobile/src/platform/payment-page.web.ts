import type * as Native from './payment-page';

// In the same tab: a new one, opened after waiting for the server, is blocked as a pop-up.
export const openPaymentPage: typeof Native.openPaymentPage = (url) => {
  window.location.assign(url);
  return Promise.resolve();
};
