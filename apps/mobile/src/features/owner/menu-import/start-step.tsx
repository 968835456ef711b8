import type { Restaurant } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { OfflineBanner } from '../../../shell/offline-banner';
import { shareCsv } from '../../../shell/share-csv';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ExampleSheet } from './example-sheet';
import type { MenuFile } from './use-menu-file';

interface StartStepProps {
  restaurant: Restaurant;
  menuFile: MenuFile;
}

export function StartStep({
  restaurant,
  menuFile: { choose, isReading, failure },
}: StartStepProps) {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const exporting = useMutation({
    async mutationFn() {
      const csv = await api.exportMenu({ params: { restaurantId: restaurant.id } });
      await shareCsv(`${restaurant.name} menu.csv`, csv);
    },
    onError: toastError,
  });

  const footer = (
    <>
      {failure && (
        <Banner tone="danger" title={t('menuImport.unreadableTitle')} message={failure} />
      )}
      <Button
        size="large"
        icon={FileUp}
        label={t('menuImport.chooseFile')}
        isLoading={isReading}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('menuImport.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
      footer={footer}
    >
      <Section title={t('menuImport.introTitle')}>
        <Text tone="muted">{t('menuImport.intro')}</Text>
        <ExampleSheet />
      </Section>
      <Card>
        <Text tone="muted">{t('menuImport.exportHint')}</Text>
        <Button
          variant="secondary"
          icon={Download}
          label={t('menuImport.export')}
          isLoading={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Card>
    </Screen>
  );
}
