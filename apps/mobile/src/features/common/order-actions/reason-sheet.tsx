import type { Order } from '@food-delivery/contract';
import { reasonInput } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { act, closeOrderSheet } from './order-sheet';

const COMMON_REASONS = {
  reject: ['soldOut', 'busy', 'noRider', 'closing'],
  callOff: ['soldOut', 'noRider', 'customerAsked', 'kitchenProblem'],
  noShow: ['neverCame', 'refused'],
  failDelivery: ['nobodyHome', 'wrongAddress', 'refused', 'accident'],
} as const;

/** Asks why an order ends without its food. */
export function ReasonSheet({
  order,
  type,
}: {
  order: Order;
  type: 'reject' | 'callOff' | 'failDelivery';
}) {
  const { t } = useTranslation();
  const { control, submitWith, setValue } = useContractForm(reasonInput, { reason: '' });
  const wording = type === 'failDelivery' && order.fulfilment === 'pickup' ? 'noShow' : type;
  const submit = submitWith(({ reason }) => act(order, { type, reason }));

  return (
    <Sheet
      title={t(`board.${wording}.title`, { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
      footer={
        <Button
          size="large"
          variant="danger"
          label={t(`board.${wording}.confirm`)}
          onPress={submit}
        />
      }
    >
      <Row wraps>
        {[
          ...COMMON_REASONS[wording],
          ...(type === 'reject' && order.idDiscount ? ['idClaim' as const] : []),
        ]
          .map((key) => t(`board.reasons.${key}`))
          .map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        label={t('board.reason')}
        hint={t('board.reasonHint')}
      />
      {order.paidOnline > 0 && (
        <Banner
          message={t(type === 'failDelivery' ? 'board.ownerDecidesRefund' : 'board.willBeRefunded')}
        />
      )}
    </Sheet>
  );
}
