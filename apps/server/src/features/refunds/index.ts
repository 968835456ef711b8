export { openRefunds, refundJob } from './open-refunds';
export { closeRefund, findOpenRefund, hasOpenRefund } from './refund-store';
