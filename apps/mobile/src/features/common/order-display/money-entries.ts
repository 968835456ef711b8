import type { FlaggedClaim, Movement, OrderMoney } from '@food-delivery/contract';
import { type Centavos, isAutomatic, isClaimUnconfirmed, isPretend } from '@food-delivery/domain';
import type { TFunction } from 'i18next';

export type MoneyAudience = 'owner' | 'customer';

/** One line of an order's money: a movement, or a transfer that is only the customer's word. */
export interface MoneyEntry {
  id: string;
  at: string;
  title: string;
  amount: Centavos;
  /** False for a transfer that nobody has confirmed. */
  hasMoved: boolean;
  details: string[];
  warning: string | null;
}

function stepOf({ kind, from, to, means, provider }: Movement) {
  switch (kind) {
    case 'payment':
      if (isPretend(provider)) return 'testPayment';
      return isAutomatic(provider) ? 'onlinePayment' : 'transfer';
    case 'refund':
      if (means === 'cash') return from === 'till' ? 'tillRefund' : 'cashRefund';
      return isPretend(provider) ? 'testRefund' : 'refund';
    case 'carry':
      return to === 'customer' ? 'carriedOn' : 'carriedHere';
    case 'correction':
      if (to !== 'customer') return 'correction';
      if (from === 'written-off') return 'recovered';
      return means === 'cash' ? 'neverCollected' : 'neverArrived';
    default:
      return kind;
  }
}

function describeRepeats(claims: FlaggedClaim[], t: TFunction): string {
  const numbers = new Set(claims.flatMap(({ repeats }) => repeats.map(({ number }) => number)));
  return numbers.size > 0
    ? t('money.repeatedOn', { numbers: [...numbers].map((number) => `#${number}`).join(', ') })
    : t('money.repeated');
}

export function entriesOf(
  { movements, claims }: Pick<OrderMoney, 'movements' | 'claims'>,
  audience: MoneyAudience,
  t: TFunction,
): MoneyEntry[] {
  const isOwner = audience === 'owner';
  const claimsOf = ({ reference, correctedReference }: Movement) =>
    claims.filter((claim) => [reference, correctedReference].includes(claim.reference));

  const moved = movements.map((movement): MoneyEntry => {
    const { id, at, amount, account, reference, correctedReference, holderName } = movement;
    const { recordedBy } = movement;
    const own = claimsOf(movement);
    const isRepeated = movement.isRepeated || own.some((claim) => claim.isRepeated);
    const details: (string | false | null)[] = [
      account && t(movement.kind === 'refund' ? 'money.sentFrom' : 'transfer.sentTo', { account }),
      reference && t('transfer.referenceIs', { reference }),
      correctedReference && t('money.correctedTo', { reference: correctedReference }),
      isOwner && holderName && t('money.cashOf', { name: holderName }),
      isOwner && recordedBy !== holderName && recordedBy && t('money.by', { name: recordedBy }),
    ];
    return {
      id,
      at,
      title: t(`money.${audience}.${stepOf(movement)}`),
      amount,
      hasMoved: true,
      details: details.filter((detail): detail is string => !!detail),
      warning: isOwner && isRepeated ? describeRepeats(own, t) : null,
    };
  });

  const confirmed = new Set(movements.flatMap(claimsOf));
  const claimed = claims
    .filter((claim) => isClaimUnconfirmed(claim.status) || !confirmed.has(claim))
    .map((claim): MoneyEntry => {
      const { id, createdAt, status, amount, account, reference } = claim;
      return {
        id,
        at: createdAt,
        title: t(`money.${audience}.claim.${status}`),
        amount,
        hasMoved: false,
        details: [
          account && t('transfer.sentTo', { account }),
          t('transfer.referenceIs', { reference }),
        ].filter(Boolean),
        warning: isOwner && claim.isRepeated ? describeRepeats([claim], t) : null,
      };
    });

  return [...claimed, ...moved].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
