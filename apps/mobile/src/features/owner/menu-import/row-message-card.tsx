import { isFault, type RowMessage } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';

export function RowMessageCard(message: RowMessage) {
  const { t } = useTranslation();
  const { row, name, cause, value } = message;
  const titleOf = (number: number) =>
    name ? t('menuImport.rowNamed', { row: number, name }) : t('menuImport.row', { row: number });

  return (
    <Card padding="md" gap="none">
      <Text variant="strong">{row === null ? t('menuImport.yourFile') : titleOf(row)}</Text>
      <Text variant="small" tone={isFault(message) ? 'danger' : 'muted'}>
        {t(`menuImport.cause.${cause}`, { value })}
      </Text>
    </Card>
  );
}
