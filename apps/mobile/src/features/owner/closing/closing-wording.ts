import type { Closing } from '@food-delivery/contract';
import type { Centavos } from '@food-delivery/domain';
import { i18n } from '../../../i18n';
import { formatDate, formatTime } from '../../../i18n/format-time';
import { type OpenItem, openItemsOf } from './open-items';
import { type Ticks, tillTickOf } from './ticks';
import type { Freshness } from './use-closing';
import { type WalletLine, walletsToCheck } from './wallet-lines';

type Format = (amount: Centavos) => string;

const { t } = i18n;

/** Whether the day is closed. Only figures that are known to be current can say that it is. */
export function verdictOf(closing: Closing, ticks: Ticks, freshness: Freshness) {
  if (freshness === 'unknown')
    return { tone: 'warning', message: t('closing.verdict.unknown') } as const;
  const left = [
    !closing.isDone && t('closing.verdict.open'),
    ticks.left > 0 && t('closing.verdict.unticked', { count: ticks.left }),
  ].filter(Boolean);
  if (left.length > 0)
    return {
      tone: 'warning',
      message: t('closing.verdict.notYet', { left: left.join(', ') }),
    } as const;
  return freshness === 'current'
    ? ({ tone: 'success', message: t('closing.verdict.done') } as const)
    : ({ tone: 'neutral', message: t('closing.verdict.checking') } as const);
}

/** The parts of the till's sum that are not zero. */
export function tillLinesOf({ till: { collected, handedOver, repaid, refunded } }: Closing) {
  const parts = [
    ['collected', collected],
    ['handedOver', handedOver],
    ['repaid', repaid],
    ['refunded', 0 - refunded],
  ] as const;
  return parts
    .filter(([, amount]) => amount !== 0)
    .map(([part, amount]) => ({ label: t(`closing.till.${part}`), amount }));
}

export const nameOfWallet = ({ account }: Closing['wallets'][number]) =>
  account || t('closing.wallet.unknown');

export function describeLine({ movement, gain }: WalletLine, money: Format) {
  const { kind, at, orderNumber, reference, correctedReference, isRepeated } = movement;
  const details = [
    formatTime(at),
    t('board.order', { number: orderNumber }),
    (kind === 'refund' || kind === 'correction') && t(`closing.wallet.${kind}`),
    correctedReference && t('closing.wallet.firstGiven', { reference }),
    isRepeated && t('transfer.repeated'),
  ];
  const latest = correctedReference || reference;
  return {
    label: [money(gain), latest && t('transfer.referenceIs', { reference: latest })]
      .filter(Boolean)
      .join(' · '),
    hint: details.filter(Boolean).join(' · '),
  };
}

interface Summary {
  restaurantName: string;
  closing: Closing;
  ticks: Ticks;
  freshness: Freshness;
}

/** The whole screen as a message. It names no customer. */
export function closingText({ restaurantName, closing, ticks, freshness }: Summary, money: Format) {
  const { date, sales, till } = closing;
  const box = (tick: string) => (ticks.has(tick) ? '[x]' : '[ ]');
  const openItems = openItemsOf(closing, money);
  const openLine = ({ title, subtitle }: OpenItem) => `- ${title}: ${subtitle}`;

  const paragraphs = [
    [
      `${restaurantName} · ${formatDate(date)}`,
      verdictOf(closing, ticks, freshness).message,
      `${t('closing.sales')}: ${money(sales.amount)} · ${t('reports.orders', { count: sales.orderCount })}`,
    ],
    [
      `${box(tillTickOf(closing))} ${t('closing.till.expected')}: ${money(till.expected)}`,
      ...tillLinesOf(closing).map(({ label, amount }) => `- ${label}: ${money(amount)}`),
    ],
    ...walletsToCheck(closing).map((wallet) => [
      `${nameOfWallet(wallet)}: ${money(wallet.received - wallet.sent)}`,
      ...wallet.lines.map((line) => {
        const { label, hint } = describeLine(line, money);
        return `${box(line.tick)} ${label} · ${hint}`;
      }),
    ]),
    ...(openItems.length > 0 ? [[t('closing.open.title'), ...openItems.map(openLine)]] : []),
    [t('closing.notice')],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
