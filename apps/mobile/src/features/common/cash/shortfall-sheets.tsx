import type { Handover, ShortfallInput } from '@food-delivery/contract';
import { money as moneyField } from '@food-delivery/domain/fields';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { reloadCash } from '../../../data/cash';
import { useWorkplace } from '../../../data/workplace';
import { AmountSheet, partOf } from '../../../forms/amount-sheet';
import { useCreateOnce } from '../../../forms/use-create-once';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Text } from '../../../ui/text';

export interface HandoverQuestion {
  kind: ShortfallInput['outcome'] | 'recount';
  handover: Handover;
}

interface SheetProps {
  handover: Handover;
  onClose: () => void;
}

/** Asks about a hand-over that has been made. */
export function PastHandoverSheet({ kind, ...props }: HandoverQuestion & SheetProps) {
  return kind === 'recount' ? (
    <RecountSheet {...props} />
  ) : (
    <ShortfallSheet {...props} outcome={kind} />
  );
}

function ShortfallSheet({
  handover: { id: handoverId, holderName, owed },
  outcome,
  onClose,
}: SheetProps & Pick<ShortfallInput, 'outcome'>) {
  const { t } = useTranslation();
  const money = useMoney();
  const params = { restaurantId: useWorkplace().restaurantId, handoverId };
  const createOnce = useCreateOnce<ShortfallInput>();
  const wording = outcome === 'repaid' ? 'repay' : 'forgive';

  const save = (amount: number, seen: number) =>
    createOnce(
      { outcome, amount, owed: seen },
      { create: (body, idempotencyKey) => api.settleShortfall({ params, body, idempotencyKey }) },
    ).finally(reloadCash);

  return (
    <AmountSheet
      title={t(`cash.${wording}.title`, { name: holderName ?? t('cash.formerRider') })}
      basis={{ label: t('cash.stillOwed'), amount: owed }}
      label={t(`cash.${wording}.amount`)}
      rule={partOf(owed)}
      describe={(amount) =>
        amount < owed ? t('cash.restOwed', { amount: money(owed - amount) }) : undefined
      }
      buttonLabel={t(`cash.${wording}.confirm`)}
      onSave={save}
      onClose={onClose}
    />
  );
}

function RecountSheet({ handover, onClose }: SheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const { id: handoverId, holderName, at, received, owed, forgiven } = handover;
  const params = { restaurantId: useWorkplace().restaurantId, handoverId };
  const inFull = received + owed;

  const save = (amount: number, seen: number) =>
    api
      .correctHandover({ params, body: { received: amount, seen: { received: seen } } })
      .finally(reloadCash);

  return (
    <AmountSheet
      title={t('cash.recount.action')}
      basis={{ label: t('settle.onRecord'), amount: received }}
      label={t('cash.received')}
      rule={moneyField().max(inFull + forgiven, 'more-than-held')}
      describe={(amount) =>
        amount < inFull
          ? t('cash.restOwed', { amount: money(inFull - amount) })
          : t('cash.recount.nothingOwed')
      }
      buttonLabel={t('common.save')}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('cash.recount.message', {
          name: holderName ?? t('cash.formerRider'),
          time: formatDateTime(at),
        })}
      </Text>
    </AmountSheet>
  );
}
