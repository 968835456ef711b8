import type { Fulfilment, OrderStatus } from '@food-delivery/domain';
import type { NotificationKind, OrderNotice } from './live';

export const LANGUAGES = ['en', 'fil'] as const;
export type Language = (typeof LANGUAGES)[number];

const STATUS_NAMES: Record<
  Language,
  Record<OrderStatus | 'readyForPickup' | 'pickedUp', string>
> = {
  en: {
    placed: 'Placed',
    accepted: 'Accepted',
    preparing: 'Preparing',
    ready: 'Ready',
    out: 'Out for delivery',
    delivered: 'Delivered',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
    readyForPickup: 'Ready for pickup',
    pickedUp: 'Picked up',
  },
  fil: {
    placed: 'Na-order na',
    accepted: 'Tinanggap',
    preparing: 'Niluluto',
    ready: 'Handa na',
    out: 'Papunta na',
    delivered: 'Naihatid na',
    rejected: 'Tinanggihan',
    cancelled: 'Kinansela',
    readyForPickup: 'Puwede nang kunin',
    pickedUp: 'Nakuha na',
  },
};

export function statusName(
  language: Language,
  status: OrderStatus,
  fulfilment: Fulfilment = 'delivery',
): string {
  const names = STATUS_NAMES[language];
  if (fulfilment === 'pickup' && status === 'ready') return names.readyForPickup;
  return fulfilment === 'pickup' && status === 'delivered' ? names.pickedUp : names[status];
}

interface Facts {
  name: string;
  number: string;
  status: string;
}

const NOTICES: Record<
  Language,
  (facts: Facts) => Record<NotificationKind, [title: string, body: string]>
> = {
  en: ({ name, number, status }) => ({
    'order-new': ['New order', `An order is waiting at ${name}.`],
    'payment-claimed': ['Payment to confirm', `Check your wallet for order ${number} at ${name}.`],
    'payment-refused': [
      'Your transfer wasn’t found',
      `Check its reference number, or pay ${name} in cash.`,
    ],
    'transfer-to-settle': [
      `A transfer was reported for order ${number}`,
      `Look for it in Payments to settle at ${name}.`,
    ],
    'refund-sent': ['Your refund was sent', name],
    'order-status': [`Order update: ${status}`, name],
    'order-delayed': ['Your order will take a little longer', `See the new time from ${name}.`],
    'order-cancelled': [`Order ${number} was cancelled`, name],
    'delivery-assigned': [`Order ${number} is yours to deliver`, name],
    'delivery-withdrawn': [`Order ${number} is no longer yours to deliver`, name],
    'delivery-reported': [
      `A rider says that order ${number} was delivered`,
      `Confirm it at ${name}.`,
    ],
    'auto-paused': [`${name} is paused`, 'Two orders in a row went unanswered. Tap to resume.'],
  }),
  fil: ({ name, number, status }) => ({
    'order-new': ['Bagong order', `May naghihintay na order sa ${name}.`],
    'payment-claimed': [
      'May bayad na kukumpirmahin',
      `Tingnan ang wallet para sa order ${number} sa ${name}.`,
    ],
    'payment-refused': [
      'Hindi nakita ang padala mo',
      `Tingnan ang reference number, o magbayad ng cash sa ${name}.`,
    ],
    'transfer-to-settle': [
      `May iniulat na padala para sa order ${number}`,
      `Tingnan ito sa mga bayad na aayusin sa ${name}.`,
    ],
    'refund-sent': ['Naipadala na ang refund mo', name],
    'order-status': [`Ang order mo: ${status}`, name],
    'order-delayed': ['Medyo matatagalan ang order mo', `Tingnan ang bagong oras mula sa ${name}.`],
    'order-cancelled': [`Kinansela ang order ${number}`, name],
    'delivery-assigned': [`Ikaw ang maghahatid ng order ${number}`, name],
    'delivery-withdrawn': [`Hindi na ikaw ang maghahatid ng order ${number}`, name],
    'delivery-reported': [
      `Naihatid na raw ng rider ang order ${number}`,
      `Kumpirmahin ito sa ${name}.`,
    ],
    'auto-paused': [
      `Naka-pause ang ${name}`,
      'Dalawang magkasunod na order ang hindi nasagot. I-tap para ituloy.',
    ],
  }),
};

/** The server words a push, and the app words what it hears live, both with this. */
export function wordNotice(language: Language, kind: NotificationKind, notice: OrderNotice) {
  const status = statusName(language, notice.status, notice.fulfilment);
  const [title, body] = NOTICES[language]({
    name: notice.restaurantName,
    number: notice.orderNumber,
    status,
  })[kind];
  return { title, body };
}
