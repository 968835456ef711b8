import type { Order } from '@food-delivery/contract';
import { cashDue } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { act, closeOrderSheet } from './order-sheet';

export function IdCheckSheet({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { idDiscount } = order;
  if (!idDiscount) return null;
  const dueWithoutId = cashDue(order) + order.discount;

  const footer = (
    <>
      <Button
        size="large"
        label={t('idDiscount.shown')}
        onPress={() => act(order, { type: 'checkId', isShown: true })}
      />
      <Button
        size="large"
        variant="secondary"
        label={t('idDiscount.notShown')}
        onPress={() => act(order, { type: 'checkId', isShown: false })}
      />
    </>
  );

  return (
    <Sheet
      title={t('idDiscount.checkTitle', { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
      footer={footer}
    >
      <Stack gap="xs" accessible>
        <Text variant="label" tone="muted">
          {t(`idDiscount.type.${idDiscount.type}`)}
        </Text>
        {idDiscount.name ? (
          <Text variant="title">{idDiscount.name}</Text>
        ) : (
          <Text variant="large">{t('idDiscount.nameUnknown')}</Text>
        )}
        {idDiscount.number ? (
          <Text variant="large" isTabular>
            {idDiscount.number}
          </Text>
        ) : null}
      </Stack>
      <Text tone="muted">{t('idDiscount.withoutId', { amount: money(dueWithoutId) })}</Text>
    </Sheet>
  );
}
