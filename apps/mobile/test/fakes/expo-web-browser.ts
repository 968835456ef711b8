import { phone } from '../phone';

export const openAuthSessionAsync = (url: string) =>
  new Promise((resolve) => {
    phone.paymentPage = {
      url,
      close() {
        phone.paymentPage = null;
        resolve({ type: 'dismiss' });
      },
    };
  });
