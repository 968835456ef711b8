import type { Order, PaymentAccount } from '@food-delivery/contract';
import { formatAmount } from '@food-delivery/domain';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '../../../data/api';
import { pictureUri } from '../../../data/connection';
import { isInAppBrowser } from '../../../platform/in-app-browser';
import { savePicture } from '../../../platform/share';
import { CopyRow } from '../../../shell/copy-row';
import { toastError } from '../../../shell/toast-error';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Picture } from '../../../ui/picture';
import { Text } from '../../../ui/text';
import { pictureSize } from '../../../ui/tokens';
import { AccountRows } from '../../common/order-display/account-rows';

export function PayeeCard({
  order,
  amount,
  account,
}: {
  order: Order;
  amount: number;
  account: PaymentAccount;
}) {
  const { t } = useTranslation();
  const money = useMoney();
  const saving = useMutation({
    async mutationFn() {
      const { base64 } = await api.getTransferQr({
        params: { orderId: order.id, accountId: account.id },
      });
      await savePicture({
        name: `${order.restaurantSnapshot.name} ${account.provider} QR.png`,
        base64,
      });
    },
    onError: toastError,
  });

  return (
    <Card>
      <CopyRow
        isLarge
        label={t('transfer.amount')}
        value={money(amount)}
        copied={formatAmount(amount)}
      />
      <Divider />
      <AccountRows account={account} />
      {account.qrUrl && (
        <>
          <Divider />
          <View accessible role="img" aria-label={t('transfer.qr')} style={styles.qr}>
            <Picture
              uri={pictureUri(account.qrUrl)}
              name={account.provider}
              aspectRatio={1}
              corner="sm"
              isWhole
            />
          </View>
          {isInAppBrowser ? (
            <Text align="center">{t('transfer.screenshotQr')}</Text>
          ) : (
            <Button
              variant="secondary"
              icon={Download}
              label={t('transfer.saveQr')}
              isLoading={saving.isPending}
              onPress={() => saving.mutate()}
            />
          )}
          <Text variant="small" tone="muted" align="center">
            {t('transfer.qrHint')}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  qr: { width: pictureSize.lg * 3, maxWidth: '100%', alignSelf: 'center' },
});
