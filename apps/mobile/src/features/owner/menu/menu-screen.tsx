import type { MenuCategory } from '@food-delivery/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../../data/menu';
import { useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { CategorySheet } from './category-sheet';
import { MenuEditor } from './menu-editor';

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restaurantId, isOwner } = useWorkplace();
  const query = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() });
  const [isArranging, setIsArranging] = useState(false);
  const [sheet, setSheet] = useState<{ category?: MenuCategory }>();
  const categories = query.data?.categories ?? [];
  const hasCategories = categories.length > 0;

  const openImport = () => navigation.navigate('MenuImport');
  const actions = (
    <>
      <Button
        variant="quiet"
        label={t(isArranging ? 'common.done' : 'menu.arrange')}
        onPress={() => setIsArranging(!isArranging)}
      />
      <IconButton
        icon={FileSpreadsheet}
        variant="secondary"
        label={t('menuImport.title')}
        onPress={openImport}
      />
    </>
  );
  const footer = (
    <Row>
      {!hasCategories && (
        <Stack fills>
          <Button variant="secondary" label={t('menuImport.importAction')} onPress={openImport} />
        </Stack>
      )}
      <Stack fills>
        <Button
          variant={hasCategories ? 'secondary' : 'primary'}
          label={t('menu.addCategory')}
          onPress={() => setSheet({})}
        />
      </Stack>
      {hasCategories && (
        <Stack fills>
          <Button label={t('menu.addDish')} onPress={() => navigation.navigate('ItemEdit', {})} />
        </Stack>
      )}
    </Row>
  );

  return (
    <Screen
      isFixed
      header={<Header title={t('menu.title')} actions={isOwner && hasCategories && actions} />}
      banner={<OfflineBanner />}
      footer={isOwner && footer}
    >
      <QueryView query={query}>
        {(menu) => (
          <MenuEditor
            menu={menu}
            isArranging={isArranging}
            onEditCategory={(category) => setSheet({ category })}
          />
        )}
      </QueryView>
      {sheet && (
        <CategorySheet
          {...sheet}
          restaurantId={restaurantId}
          categories={categories}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
