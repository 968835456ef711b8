export { forgetPushesTo, pushReceiptRunner, pushRunner, withExpoPush } from './expo-push';
export { createLocalNotifier } from './local-notifier';
export { type Mail, mailJob, mailRunner } from './mail';
export { noticeRunner, sendNotice } from './notices';
export { notificationRoutes } from './routes';
export { smtpSender } from './smtp';
