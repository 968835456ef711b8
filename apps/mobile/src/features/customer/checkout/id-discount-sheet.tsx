import { idCardInput } from '@food-delivery/contract';
import { ID_TYPES, MAX_SHARERS, type OrderLine } from '@food-delivery/domain';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../../forms/form-footer';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/checkbox';
import { QuantityStepper } from '../../../ui/quantity-stepper';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';
import { cart, type CartEntry, idPortionsOf, lineKey } from '../../common/cart/cart';

const UNMARKED = { qty: 0, sharedBy: 1 };

export function IdDiscountSheet({
  priced,
  isClaimed,
  onClose,
}: {
  priced: OrderLine[];
  isClaimed: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { lines, idCard, idMarks: saved } = cart.use();
  const [idMarks, setMarks] = useState(saved);
  const [hasTried, setHasTried] = useState(false);
  const form = useContractForm(idCardInput, {
    type: 'senior',
    name: '',
    number: '',
    ...idCard,
    consent: isClaimed,
  });
  const isMarked = idPortionsOf({ lines, idMarks }).length > 0;

  const save = form.submitWith((card) => {
    if (!isMarked) return;
    cart.update(() => ({ idCard: card, idMarks }));
    onClose();
  });
  function remove() {
    cart.update(() => ({ idCard: undefined, idMarks: {} }));
    onClose();
  }

  const footer = (
    <>
      <FormFooter
        form={{
          ...form,
          formError: hasTried && !isMarked ? t('idDiscount.markPortions') : undefined,
        }}
        label={t('idDiscount.use')}
        onPress={() => {
          setHasTried(true);
          save();
        }}
      />
      {idCard && <Button variant="quiet" label={t('idDiscount.remove')} onPress={remove} />}
    </>
  );

  return (
    <Sheet title={t('idDiscount.title')} isOpen onClose={onClose} footer={footer}>
      <Controller
        control={form.control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label={t('idDiscount.kind')}
            options={ID_TYPES.map((type) => ({ value: type, label: t(`idDiscount.type.${type}`) }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('idDiscount.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="number"
        label={t('idDiscount.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Section title={t('idDiscount.portions')} subtitle={t('idDiscount.portionsHint')}>
        {lines.map((line, index) => (
          <PortionSteppers
            key={lineKey(line)}
            line={line}
            options={priced[index]?.options ?? []}
            mark={idMarks[lineKey(line)] ?? UNMARKED}
            onChange={(mark) => setMarks({ ...idMarks, [lineKey(line)]: mark })}
          />
        ))}
      </Section>
      <Controller
        control={form.control}
        name="consent"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Checkbox
            label={t('idDiscount.consent')}
            isChecked={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
    </Sheet>
  );
}

interface PortionSteppersProps {
  line: CartEntry;
  options: OrderLine['options'];
  mark: typeof UNMARKED;
  onChange: (mark: typeof UNMARKED) => void;
}

function PortionSteppers({ line: { name, qty }, options, mark, onChange }: PortionSteppersProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row>
        <Subtitled subtitle={options.map((option) => option.name).join(', ')}>
          <Text variant="strong">{t('history.line', { count: qty, name })}</Text>
        </Subtitled>
        <QuantityStepper
          label={t('idDiscount.portionsOf', { name })}
          value={Math.min(mark.qty, qty)}
          min={0}
          max={qty}
          onChange={(next) => onChange({ ...mark, qty: next })}
        />
      </Row>
      {mark.qty > 0 && (
        <Row justify="space-between">
          <Text variant="small" tone="muted">
            {t('idDiscount.sharedBy')}
          </Text>
          <QuantityStepper
            label={t('idDiscount.sharersOf', { name })}
            value={mark.sharedBy}
            max={MAX_SHARERS}
            onChange={(sharedBy) => onChange({ ...mark, sharedBy })}
          />
        </Row>
      )}
    </Stack>
  );
}
