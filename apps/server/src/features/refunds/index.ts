export { openRefunds, refundJob } from './open-refunds';
export { closeRefund, findOpenRefund, hasOpenRefund, withdrawRefund } from './refund-store';
