import { hasIdDiscount } from '@food-delivery/domain';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../../data/server-info';
import { Banner } from '../../../ui/banner';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { cart } from '../../common/cart/cart';
import { IdDiscountSheet } from './id-discount-sheet';
import type { CartQuote } from './use-cart-quote';

export function IdDiscountField({ quote: { request, priced } }: { quote: CartQuote }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const idCard = cart.use((state) => state.idCard);
  const isClaimed = Boolean(request.idPortions?.length);
  if (!hasIdDiscount(useServerInfo()?.country)) return null;

  return (
    <>
      <ListCard>
        <ListRow
          icon={IdCardIcon}
          tone={priced.idSaving ? 'success' : 'neutral'}
          title={t('idDiscount.title')}
          subtitle={isClaimed ? idCard?.name : undefined}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isClaimed && (
        <Banner
          tone={priced.idSaving ? 'warning' : 'info'}
          message={t(priced.idSaving ? 'idDiscount.terms' : 'idDiscount.codeIsBetter')}
        />
      )}
      {isOpen && (
        <IdDiscountSheet
          priced={priced.lines}
          isClaimed={isClaimed}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
