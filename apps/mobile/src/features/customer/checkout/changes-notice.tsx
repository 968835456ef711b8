import type { CartChange } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { CartChanges } from './use-cart-changes';

/** A longer list scrolls, so that the order and the buttons stay in view. */
const SHARE_OF_WINDOW = 0.33;

/** Names each difference beside Place order, which waits until they are acknowledged. */
export function ChangesNotice({ changes, leftOut, acknowledge }: CartChanges) {
  const { t } = useTranslation();
  const money = useMoney();
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;

  function describe(change: CartChange): string {
    switch (change.kind) {
      case 'renamed':
      case 'address':
        return t(`checkout.change.${change.kind}`, { from: change.from, to: change.to });
      case 'options': {
        const [from, to] = [change.from.join(', '), change.to.join(', ')];
        return t('checkout.change.options', { name: change.name, from, to });
      }
      case 'price': {
        const [from, to] = [money(change.from), money(change.to)];
        return t('checkout.change.price', { name: change.name, from, to });
      }
      case 'fee':
      case 'discount':
        return t(`checkout.change.${change.kind}`, {
          from: money(change.from),
          to: money(change.to),
        });
      case 'no-pickup':
        return t('checkout.change.no-pickup', { fee: money(change.fee) });
      case 'address-gone':
      case 'pin-moved':
        return t(`checkout.change.${change.kind}`, { line: change.line });
      case 'code-lost': {
        const reason = t(`errors.problem.${change.reason}`);
        return t('checkout.change.code-lost', { code: change.code, reason });
      }
      case 'cash-only':
        return t('checkout.change.cash-only');
    }
  }
  // Two lines of one dish, with different notes, change alike.
  const sentences = [...new Set([...changes.map(describe), ...leftOut])];
  const message = sentences.map((each) => (sentences.length > 1 ? `• ${each}` : each)).join('\n');
  useAnnouncement(message);

  return (
    <>
      <ScrollView tabIndex={0} persistentScrollbar style={{ maxHeight }}>
        <Banner tone="warning" title={t('checkout.changedTitle')} message={message} />
      </ScrollView>
      {/* A new button for a new list, so that a tap meant for the old one acknowledges nothing. */}
      <Button
        key={message}
        variant="secondary"
        label={t('checkout.acknowledge')}
        onPress={acknowledge}
      />
    </>
  );
}
