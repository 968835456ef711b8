import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';
import type { MenuFile, Previewed } from './use-menu-file';

interface FileCardProps {
  menuFile: MenuFile;
  previewed: Previewed;
  onMapColumns: () => void;
}

export function FileCard({ menuFile, previewed: { file, preview }, onMapColumns }: FileCardProps) {
  const { t } = useTranslation();
  const { sheets, sheet, source } = preview;
  return (
    <Card padding="md">
      <Row>
        <Subtitled subtitle={sheets.length > 1 ? sheets[sheet] : t(`menuImport.source.${source}`)}>
          <Text variant="strong" numberOfLines={2}>
            {file.name ?? t('menuImport.yourFile')}
          </Text>
        </Subtitled>
        <Button variant="secondary" label={t('menuImport.columns')} onPress={onMapColumns} />
        <IconButton
          icon={FileUp}
          variant="secondary"
          label={t('menuImport.chooseAnother')}
          isDisabled={menuFile.isReading}
          onPress={menuFile.choose}
        />
      </Row>
      {menuFile.failure && <Banner tone="danger" message={menuFile.failure} />}
    </Card>
  );
}
