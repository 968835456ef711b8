import {
  COLUMN_ROLES,
  type ColumnRole,
  type FileColumn,
  formatColumnRoles,
  missingColumns,
  SHARED_ROLES,
} from '@food-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Select } from '../../../ui/select';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import type { MenuFile, Previewed } from './use-menu-file';

const CHOICES = ['none', ...COLUMN_ROLES] as const;

/** A role that belongs to one column leaves the column that had it. */
const withRole = (columns: FileColumn[], index: number, role: ColumnRole | null) =>
  columns.map((column) => {
    if (column.index === index) return { ...column, role };
    const isDisplaced = role && column.role === role && !SHARED_ROLES.includes(role);
    return isDisplaced ? { ...column, role: null } : column;
  });

/** A till's export has dozens of columns: those in use come first, and empty ones last. */
const usefulness = ({ role, sample }: FileColumn) => (sample ? 2 : 0) + (role ? 1 : 0);

interface ColumnsStepProps {
  menuFile: MenuFile;
  previewed: Previewed;
  onBack: () => void;
}

export function ColumnsStep({ menuFile, previewed: { file, preview }, onBack }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { sheet, sheets } = preview;
  const [columns, setColumns] = useState(() =>
    [...preview.columns].sort((a, b) => usefulness(b) - usefulness(a)),
  );
  const isComplete = missingColumns(columns).length === 0;

  const footer = (
    <>
      {menuFile.failure && <Banner tone="danger" message={menuFile.failure} />}
      {!isComplete && <Banner tone="warning" message={t('menuImport.columnsMissing')} />}
      <Button
        size="large"
        label={t('menuImport.showPreview')}
        isDisabled={!isComplete}
        isLoading={menuFile.isReading}
        onPress={() => menuFile.readAgain({ sheet, columns: formatColumnRoles(columns) })}
      />
    </>
  );
  const header = (
    <Header
      title={t('menuImport.columns')}

      onBack={onBack}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Stack gap="lg">
        <Text tone="muted">{t('menuImport.columnsHint')}</Text>
        {sheets.length > 1 && (
          <Select
            label={t('menuImport.sheet')}
            hint={file.name}
            options={sheets.map((label, value) => ({ label, value }))}
            value={sheet}
            onChange={(next) => menuFile.readAgain({ sheet: next })}
          />
        )}
        {columns.map(({ index, heading, sample, role }) => (
          <Select
            key={index}
            label={heading || t('menuImport.columnNumbered', { number: index + 1 })}
            hint={sample && t('menuImport.sample', { sample })}
            options={CHOICES.map((value) => ({ value, label: t(`menuImport.role.${value}`) }))}
            value={role ?? 'none'}
            onChange={(next) => setColumns(withRole(columns, index, next === 'none' ? null : next))}
          />
        ))}
      </Stack>
    </Screen>
  );
}
