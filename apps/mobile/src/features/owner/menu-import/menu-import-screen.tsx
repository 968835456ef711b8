import type { Restaurant } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../../data/menu';
import { useWorkplace } from '../../../data/workplace';
import { OwnerScreen } from '../../../shell/owner-screen';
import { ColumnsStep } from './columns-step';
import { PreviewStep } from './preview-step';
import { StartStep } from './start-step';
import { type MenuFile, type Previewed, useMenuFile } from './use-menu-file';

export function MenuImportScreen() {
  const { t } = useTranslation();
  const query = useQuery(menuQuery(useWorkplace().restaurantId));
  return (
    <OwnerScreen title={t('menuImport.title')} query={query}>
      {({ restaurant }) => <Steps restaurant={restaurant} />}
    </OwnerScreen>
  );
}

function Steps({ restaurant }: { restaurant: Restaurant }) {
  const menuFile = useMenuFile(restaurant.id);
  const { previewed } = menuFile;
  if (!previewed) return <StartStep restaurant={restaurant} menuFile={menuFile} />;
  return <Review key={previewed.loadedAt} menuFile={menuFile} previewed={previewed} />;
}

function Review(step: { menuFile: MenuFile; previewed: Previewed }) {
  const isMapped = step.previewed.preview.missingColumns.length === 0;
  const [isMapping, setIsMapping] = useState(!isMapped);
  if (!isMapping) return <PreviewStep {...step} onMapColumns={() => setIsMapping(true)} />;
  return (
    <ColumnsStep
      {...step}
      onBack={() => (isMapped ? setIsMapping(false) : step.menuFile.forget())}
    />
  );
}
