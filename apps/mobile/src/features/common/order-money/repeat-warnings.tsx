import type { FlaggedClaim } from '@food-delivery/contract';
import { isClaimUnconfirmed } from '@food-delivery/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';

/** One transfer that is reported for two orders must not be both kept and refunded. */
export function RepeatWarnings({
  claim: { reference, repeats },
  canOpen = false,
}: {
  claim: FlaggedClaim;
  canOpen?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return repeats
    .filter(({ status }) => status !== 'carried')
    .map(({ orderId, number, status }) => {
      const fate = isClaimUnconfirmed(status) ? 'reported' : 'received';
      // From one order's detail, `navigate` would put the other in its place.
      const onPress = () => navigation.dispatch(StackActions.push('OrderDetail', { orderId }));
      return (
        <Banner
          key={`${orderId} ${status}`}
          tone="danger"
          title={t('settle.repeat.title', { reference, number })}
          message={t(`settle.repeat.${status === 'refunded' ? status : fate}`)}
          action={canOpen ? { label: t('settle.open'), onPress } : undefined}
        />
      );
    });
}
