export { createLocalNotifier } from './local-notifier';
export { mailJob, mailRunner } from './mail';
export { noticeRunner, sendNotice } from './notices';
export { notificationRoutes } from './routes';
export { smtpSender } from './smtp';
