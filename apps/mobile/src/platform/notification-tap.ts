import { NOTIFICATION_KINDS, type NotificationKind } from '@food-delivery/contract';

export interface NotificationTap {
  kind: NotificationKind;
  orderId: string;
}

/** Reads the data that a notification carried, whether the app or the server made it. */
export function readTap(data: unknown): NotificationTap | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if (!('kind' in data && 'orderId' in data)) return undefined;
  const { orderId } = data;
  const kind = NOTIFICATION_KINDS.find((known) => known === data.kind);
  return kind && typeof orderId === 'string' ? { kind, orderId } : undefined;
}
