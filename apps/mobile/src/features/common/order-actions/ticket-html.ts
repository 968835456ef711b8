import type { Order } from '@food-delivery/contract';
import {
  awaitsIdCheck,
  cashDue,
  changeDue,
  confirmedCash,
  isLostSale,
  isTestPayment,
  refundDue,
} from '@food-delivery/domain';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { formatPhone } from '../../../i18n/format-phone';
import { formatDateTime, formatTime } from '../../../i18n/format-time';
import { describeStatus } from '../../../i18n/language';
import { PRINT_POLICY } from '../../../ui/print-policy';
import { describeOptions, totalsOf } from '../order-display/order-wording';

/** Each roll's width, and how much of it a thermal head can print on. */
const PRINTABLE_MM = { 58: 48, 80: 72 };
export type Paper = keyof typeof PRINTABLE_MM;

const style = (paper: Paper) => /* css */ `
  @page { margin: 0 }
  body { width: ${PRINTABLE_MM[paper]}mm; margin: 0 auto; padding: 2mm 0 8mm; color: #000; background: #fff;
    font: ${paper === 58 ? 9 : 11}pt/1.3 sans-serif; overflow-wrap: anywhere }
  section { padding: 2mm 0; border-bottom: 1px dashed }
  h1, p { margin: 0 }
  h1, .centre { font-size: 1em; text-align: center }
  h1, .dish, .strong { font-weight: bold }
  .number { font-size: 3em; font-weight: bold; line-height: 1.1; text-align: center }
  .dish { margin-top: 1mm; font-size: 1.3em; break-inside: avoid }
  .note { margin: 1mm 0; padding: 0.5mm 1mm; border: 1px solid; font-weight: bold; white-space: pre-line }
  .notice { margin-top: 2mm }
  .amount { display: flex; justify-content: space-between; gap: 2mm }
  .amount :last-child { flex: none }
`;

/** Every word of a ticket goes through here or `amount`, so none of it can be markup. */
const line = (text: string | null | undefined, look = '') =>
  text ? `<p class="${look}">${escapeHtml(text)}</p>` : '';

const section = (...lines: string[]) => `<section>${lines.join('')}</section>`;

interface Wording {
  t: TFunction;
  money: (amount: number) => string;
}

export function ticketHtml(order: Order, paper: Paper, { t, money }: Wording): string {
  const { restaurantSnapshot, addressSnapshot: address, number, readyBy } = order;
  const title = escapeHtml(t('orderRecord.title'));
  const amount = (label: string, value: number | null, look = '') =>
    value === null
      ? ''
      : `<p class="amount ${look}"><span>${escapeHtml(label)}</span><span>${escapeHtml(money(value))}</span></p>`;
  const dishes = order.lines.map(
    (dish) =>
      line(t('history.line', { count: dish.qty, name: dish.name }), 'dish') +
      line(describeOptions(dish, t), 'strong') +
      line(dish.note, 'note'),
  );

  /** What to do at the door or, on a reprint, what was done. */
  function cashLines() {
    const cash = cashDue(order);
    const ifAny = (label: string, value: number, look?: string) =>
      amount(label, value > 0 ? value : null, look);
    const online = ifAny(t('orderRecord.payment.paid'), order.paidOnline);
    const refunds = [
      ifAny(t('orderRecord.payment.refundDue'), refundDue(order)),
      ifAny(t('orderRecord.payment.refunded'), order.refunded),
    ];
    if (order.closedAt)
      return [
        online,
        ifAny(t('orderRecord.payment.collected'), confirmedCash(order), 'strong'),
        ifAny(t('orderRecord.payment.pending'), cash, 'strong'),
        ifAny(t('money.owner.write-off'), order.writtenOff),
        ...refunds,
      ];
    return [
      online,
      ...refunds,
      cash > 0
        ? amount(t('rider.collect'), cash, 'strong')
        : line(t('rider.collectNothing'), 'strong'),
      amount(t('ticket.change'), changeDue(order)),
      line(awaitsIdCheck(order) ? t('board.action.checkId') : '', 'note'),
    ];
  }

  const body = [
    section(
      `<h1>${title}</h1>`,
      line(restaurantSnapshot.name, 'centre'),
      line(t('board.number', { number }), 'number'),
      line(order.fulfilment === 'pickup' ? t('pickup.way.pickup') : '', 'centre note'),
      line(formatDateTime(order.placedAt), 'centre'),
      line(readyBy && t('ticket.readyBy', { time: formatTime(readyBy) }), 'centre strong'),
      line(isLostSale(order.status) ? describeStatus(order.status) : '', 'centre note'),
      line(order.voidedAt && t('settle.voided'), 'centre note'),
    ),
    section(...dishes),
    order.note && section(line(t('orderRecord.wholeOrder')), line(order.note, 'note')),
    section(
      line(order.customerName, 'strong'),
      line(formatPhone(order.customerPhone)),
      line(address?.line),
      line(address?.notes),
    ),
    section(
      ...totalsOf(order, t).map(({ label, value }) => amount(label, value)),
      amount(t('orderRecord.total'), order.total, 'strong'),
      ...cashLines(),
      line(isTestPayment(order) ? t('orderRecord.payment.test') : '', 'note'),
    ),
    line(t('ticket.notice'), 'centre strong notice'),
  ];

  return /* html */ `<!doctype html>
<html>
<head><meta charset="utf-8">${PRINT_POLICY}<title>${title}</title><style>${style(paper)}</style></head>
<body>${body.join('')}</body>
</html>`;
}
