import type { QuoteProblem } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { formatUpcoming } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { cart } from '../../common/cart/cart';
import type { CartQuote } from './use-cart-quote';

/** Why the order cannot be placed. The first cause shows here, and each line flags its own. */
export function CheckoutBlock({ quote: { blocks, priced } }: { quote: CartQuote }) {
  const { t } = useTranslation();
  const money = useMoney();
  const lines = cart.use((state) => state.lines);

  function describe({ code, lineIndex = 0, minimum = 0, maximum = 0, opensAt }: QuoteProblem) {
    const name = lines[lineIndex]?.name ?? '';
    if (code === 'item-unavailable') return t('checkout.itemUnavailable', { name });
    if (code === 'over-cash-limit') return t('checkout.overCashLimit', { amount: money(maximum) });
    if (code === 'invalid-options' || code === 'choice-unavailable')
      return t('checkout.itemOptions', { name });
    if (code === 'below-minimum') {
      return t('checkout.belowMinimum', {
        missing: money(minimum - priced.subtotal),
        minimum: money(minimum),
      });
    }
    return opensAt
      ? t(code === 'restaurant-paused' ? 'checkout.pausedUntil' : 'checkout.closedUntil', {
          time: formatUpcoming(opensAt, serverNow()),
        })
      : t(`errors.problem.${code}`);
  }

  return blocks[0] ? <Banner tone="danger" message={describe(blocks[0])} /> : null;
}
