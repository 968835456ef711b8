import { type Order, rejectInput } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../forms/form-text-field';
import { useContractForm } from '../../forms/use-contract-form';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { act, closeOrderSheet } from './order-sheet';

const REASONS = ['soldOut', 'busy', 'noRider', 'closing'] as const;

export function RejectSheet({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { control, submitWith, setValue } = useContractForm(rejectInput, { reason: '' });
  const reject = submitWith(({ reason }) => act(order, { type: 'reject', reason }));

  return (
    <Sheet
      title={t('board.rejectTitle', { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
      footer={
        <Button size="large" variant="danger" label={t('board.rejectConfirm')} onPress={reject} />
      }
    >
      <Row wraps>
        {REASONS.map((key) => t(`board.reasons.${key}`)).map((reason) => (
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
    </Sheet>
  );
}
