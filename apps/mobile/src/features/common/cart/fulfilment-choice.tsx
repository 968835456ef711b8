import { FULFILMENTS } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../ui/segmented-control';
import { cart } from './cart';

export function FulfilmentChoice() {
  const { t } = useTranslation();
  const value = cart.use((state) => state.fulfilment);
  const options = FULFILMENTS.map((fulfilment) => ({
    value: fulfilment,
    label: t(`pickup.way.${fulfilment}`),
  }));
  return (
    <SegmentedControl
      label={t('pickup.choice')}
      options={options}
      value={value}
      onChange={(fulfilment) => cart.update(() => ({ fulfilment }))}
    />
  );
}
