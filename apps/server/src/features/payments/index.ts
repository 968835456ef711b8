export { invoiceOfCheckout, openAttempt } from './open-invoice';
export { refundRunner } from './return-money';
export { paymentRoutes } from './routes';
export { registerTestPayPage } from './test-pay-routes';
export { createTestProvider } from './test-provider';
export { settlePayment } from './settle-payment';
