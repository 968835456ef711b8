import {
  currencySymbol,
  formatMoney,
  parseMoney,
  type PaymentMethod,
  type PaymentProviderName,
} from '@food-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrency } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { RadioGroup } from '../../../ui/radio-group';
import { TextField } from '../../../ui/text-field';
import { cart } from '../../common/cart/cart';

interface PaymentChoiceProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
  provider: PaymentProviderName | null;
  isPickup: boolean;
  total: number;
}

export function PaymentChoice({ value, onChange, provider, isPickup, total }: PaymentChoiceProps) {
  const { t } = useTranslation();
  // Cash comes last, next to the field that asks about its change.
  const methods = [
    ...(provider
      ? [
          {
            value: 'online',
            label: t('checkout.online'),
            hint: t(`checkout.onlineHint.${provider}`),
          } as const,
        ]
      : []),
    { value: 'cod', label: t(isPickup ? 'pickup.cash' : 'checkout.cod') } as const,
  ];

  return (
    <Card padding="md">
      <RadioGroup
        label={t('checkout.payment')}
        options={methods}
        value={value}
        onChange={onChange}
      />
      {value === 'cod' && !isPickup && <ChangeField total={total} />}
    </Card>
  );
}

function ChangeField({ total }: { total: number }) {
  const { t } = useTranslation();
  const currency = useCurrency();
  const typed = cart.use((state) => state.changeFor);
  const [isTyping, setIsTyping] = useState(false);
  const { amount, error } = readChangeFor(typed, total, currency);

  return (
    <TextField
      label={t('checkout.changeFor')}
      prefix={currencySymbol(currency)}
      inputMode="decimal"
      maxLength={16}
      value={typed}
      hint={
        amount === null
          ? t('checkout.changeHint')
          : t('checkout.changeIs', { amount: formatMoney(amount - total, currency) })
      }
      error={error && !isTyping ? t(`errors.field.${error}`) : undefined}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      onChangeText={(changeFor) => cart.update(() => ({ changeFor }))}
    />
  );
}

export function readChangeFor(
  typed: string,
  total: number,
  currency: string,
): { amount: number | null; error?: 'invalid' | 'below-total' } {
  if (typed.trim() === '') return { amount: null };
  const amount = parseMoney(typed, currency);
  if (amount === null) return { amount, error: 'invalid' };
  return amount < total ? { amount: null, error: 'below-total' } : { amount };
}
