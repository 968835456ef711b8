import type { NotificationKind, OrderNotice } from '@food-delivery/contract';

/** Called only from the outbox, which logs a failure and tries again. */
export interface Notifier {
  send: (userId: string, type: NotificationKind, notice: OrderNotice) => Promise<void>;
  /** Absent on a server that cannot send mail, which then waits in the outbox. */
  sendMail?: (to: string, subject: string, body: string) => Promise<void>;
}
