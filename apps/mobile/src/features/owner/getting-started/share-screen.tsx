import { useQuery } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../../data/menu';
import { useServerInfo } from '../../../data/server-info';
import { useWorkplace } from '../../../data/workplace';
import { printHtml } from '../../../platform/print';
import { serverUrl } from '../../../platform/server-url';
import { shareLink } from '../../../platform/share';
import { showToast } from '../../../platform/toast';
import { CopyRow } from '../../../shell/copy-row';
import { LoadingScreen } from '../../../shell/loading-screen';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { QrCode } from '../../../ui/qr-code';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { POSTER_WIDTH_MM, posterHtml } from './poster-html';

export function ShareScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const query = useQuery(menuQuery(useWorkplace().restaurantId));
  const publicUrl = useServerInfo()?.publicUrl ?? serverUrl;
  if (!query.data) return <LoadingScreen title={t('share.title')} onBack={goBack} query={query} />;

  const { restaurant } = query.data;
  const url = `${publicUrl}/r/${restaurant.slug}`;

  async function share() {
    const outcome = await shareLink({
      message: t('share.message', { name: restaurant.name }),
      url,
    });
    if (outcome === 'copied') showToast({ kind: 'done', title: t('staff.copied') });
  }
  const print = () => printHtml(posterHtml(restaurant, url, t), POSTER_WIDTH_MM);

  const footer = (
    <>
      <Button
        size="large"
        icon={Share}
        label={t('staff.share')}
        onPress={() => void share().catch(toastError)}
      />
      <Button
        variant="secondary"
        icon={Printer}
        label={t('share.print')}
        onPress={() => void print().catch(toastError)}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('share.title')} onBack={goBack} />} footer={footer}>
      <Text tone="muted">{t('share.intro')}</Text>
      <Card>
        <Stack align="center">
          <QrCode text={url} label={t('transfer.qr')} />
        </Stack>
        <CopyRow label={t('share.link')} value={url} />
      </Card>
    </Screen>
  );
}
