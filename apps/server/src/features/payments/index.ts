export { invoiceOfCheckout, openAttempt, pendingAttempt } from './open-invoice';
export { findPaymentById, listPayments, movePayment } from './payment-store';
export { refundRunner } from './return-money';
export { paymentRoutes } from './routes';
export { settlePayment } from './settle-payment';
export { registerTestPayPage } from './test-pay-routes';
export { createTestProvider } from './test-provider';
export { createTransferProvider } from './transfer-provider';
