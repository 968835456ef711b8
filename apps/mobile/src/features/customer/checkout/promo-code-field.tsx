import { isAboutPromotion, normalisePromoCode, type QuoteProblem } from '@food-delivery/domain';
import { useMutation } from '@tanstack/react-query';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { describeError } from '../../../i18n/describe-error';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/field-error';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { setPromo } from '../../common/cart/cart';
import type { CartQuote } from './use-cart-quote';

export function PromoCodeField({ quote }: { quote: CartQuote }) {
  const { request, promoProblem, priced, promotion } = quote;
  const { t } = useTranslation();
  const money = useMoney();
  const [typed, setTyped] = useState('');
  const { restaurantId, promoCode } = request;

  // A code joins the cart only once it has been seen to work, so a refused one changes nothing.
  const trial = useMutation({
    async mutationFn(code: string) {
      const { problems, promotion } = await api.quoteCart({
        body: { ...request, promoCode: code },
      });
      const refusal = problems.find(isAboutPromotion) ?? null;
      if (!refusal) setPromo(restaurantId, promotion);
      return refusal;
    },
  });
  function apply() {
    if (typed.trim()) trial.mutate(normalisePromoCode(typed));
  }

  const reasonFor = ({ code }: QuoteProblem) => t(`errors.problem.${code}`);
  const minSpendOf = ({ minimum }: QuoteProblem) =>
    minimum ? t('checkout.minSpend', { amount: money(minimum) }) : '';

  if (promoCode) {
    const action = {
      label: t('checkout.removeCode'),
      onPress: () => setPromo(restaurantId, null),
    };
    if (!promoProblem && priced.discount === 0) {
      const key = promotion ? 'checkout.codeSavesNothing' : 'checkout.codeUnchecked';
      return <Banner icon={TicketPercent} message={t(key, { code: promoCode })} action={action} />;
    }
    if (priced.idSaving && !promoProblem)
      return (
        <Banner
          icon={TicketPercent}
          message={t('idDiscount.codeUnused', { code: promoCode })}
          action={action}
        />
      );
    return promoProblem ? (
      <Banner
        tone="warning"
        title={reasonFor(promoProblem)}
        message={`${t('checkout.codeNotApplied', { code: promoCode })}. ${minSpendOf(promoProblem)}`}
        action={action}
      />
    ) : (
      <Banner
        tone="success"
        icon={TicketPercent}
        message={t('checkout.codeApplied', { code: promoCode })}
        action={action}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Row align="flex-end">
        <Stack fills>
          <TextField
            label={t('checkout.promoCode')}
            value={typed}
            maxLength={40}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={apply}
            onChangeText={(text) => {
              setTyped(text);
              trial.reset();
            }}
          />
        </Stack>
        <Button
          variant="secondary"
          label={t('checkout.apply')}
          isLoading={trial.isPending}
          onPress={apply}
        />
      </Row>
      <FieldError
        message={
          trial.error ? describeError(trial.error) : trial.data ? reasonFor(trial.data) : undefined
        }
      />
      {trial.data?.minimum ? (
        <Text variant="small" tone="muted">
          {minSpendOf(trial.data)}
        </Text>
      ) : null}
    </Stack>
  );
}
