export { forgetPushesTo, pushReceiptRunner, pushRunner, withExpoPush } from './expo-push';
export { createLocalNotifier } from './local-notifier';
export { type Mail, mailJob, mailRunner } from './mail';
export { noticeRunner, sendNotice } from './notices';
export { smtpSender } from './smtp';
export { saveDeviceToken } from './recipient-store';
