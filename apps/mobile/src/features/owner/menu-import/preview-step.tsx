import { isFault, type MenuImport } from '@food-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Header } from '../../../ui/header';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { ConfirmImport } from './confirm-import';
import { DishPreview } from './dish-preview';
import { FileCard } from './file-card';
import { RowMessageCard } from './row-message-card';
import type { MenuFile, Previewed } from './use-menu-file';

const LISTS = ['added', 'changed', 'skipped', 'notes'] as const;
type Entry = MenuImport[(typeof LISTS)[number]][number];

interface PreviewStepProps {
  menuFile: MenuFile;
  previewed: Previewed;
  onMapColumns: () => void;
}

export function PreviewStep({ menuFile, previewed, onMapColumns }: PreviewStepProps) {
  const { t } = useTranslation();
  const { preview } = previewed;
  const faultyRows = new Set(preview.skipped.filter(isFault).map(({ row }) => row)).size;
  const [shown, setShown] = useState(
    faultyRows > 0 ? 'skipped' : (LISTS.find((list) => preview[list].length > 0) ?? 'added'),
  );
  const entries: Entry[] = preview[shown];

  const summary = (
    <>
      <FileCard previewed={previewed} menuFile={menuFile} onMapColumns={onMapColumns} />
      {faultyRows > 0 && (
        <Banner tone="warning" message={t('menuImport.faults', { count: faultyRows })} />
      )}
      {preview.unchangedCount > 0 && (
        <Banner
          tone="success"
          message={t('menuImport.unchanged', { count: preview.unchangedCount })}
        />
      )}
      <SegmentedControl
        label={t('menuImport.lists')}
        options={LISTS.map((list) => ({
          value: list,
          label: t(`menuImport.list.${list}`),
          count: preview[list].length,
          isUrgent: list === 'skipped' && faultyRows > 0,
        }))}
        value={shown}
        onChange={setShown}
      />
    </>
  );
  const empty = (
    <Stack padding="xl">
      <Text tone="muted" align="center">
        {t(`menuImport.none.${shown}`)}
      </Text>
    </Stack>
  );

  return (
    <Screen
      isFixed
      header={<Header title={t('menuImport.previewTitle')} onBack={menuFile.forget} />}
      footer={<ConfirmImport previewed={previewed} isDisabled={menuFile.isReading} />}
    >
      <LongList
        items={entries.map((entry, index) => ({ entry, key: `${shown}-${index}` }))}
        keyOf={({ key }) => key}
        getItemType={({ entry }) => ('dish' in entry ? 'dish' : 'message')}
        header={summary}
        empty={empty}
      >
        {({ entry }) =>
          'dish' in entry ? <DishPreview {...entry} /> : <RowMessageCard {...entry} />
        }
      </LongList>
    </Screen>
  );
}
