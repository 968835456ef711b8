import { QUOTE_PROBLEMS } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '../../../i18n/describe-error';
import { Banner } from '../../../ui/banner';
import { cart } from '../../common/cart/cart';

/** Says that the last checkout was not placed, until the customer closes it or goes on. */
export function RefusalNotice({ isExplained = false }: { isExplained?: boolean }) {
  const { t } = useTranslation();
  const refusal = cart.use((state) => state.refusal);
  if (!refusal) return null;
  const { code, fieldError } = refusal;
  const action = {
    label: t('common.close'),
    onPress: () => cart.update(() => ({ refusal: null })),
  };

  // A fault in the cart shows through the fresh quote, and goes when that is mended.
  const isInQuote = QUOTE_PROBLEMS.some((known) => known === code);
  if (isInQuote || (isExplained && code !== 'checkout-expired'))
    return <Banner tone="danger" message={t('cart.notPlaced')} action={action} />;
  return (
    <Banner
      tone="danger"
      title={t('cart.notPlaced')}
      message={fieldError ? describeFieldError(fieldError) : t(`errors.problem.${code}`)}
      action={action}
    />
  );
}
