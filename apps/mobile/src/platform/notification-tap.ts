export interface NotificationTap {
  kind: 'order-new' | 'order-status';
  orderId: string;
}

/** Reads the data that a notification carried, whether the app or the server made it. */
export function readTap(data: unknown): NotificationTap | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if (!('kind' in data && 'orderId' in data)) return undefined;
  const { kind, orderId } = data;
  const isKnownKind = kind === 'order-new' || kind === 'order-status';
  return isKnownKind && typeof orderId === 'string' ? { kind, orderId } : undefined;
}
