import { isRefusal } from '@food-delivery/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { showToast } from '../../../platform/toast';
import { cart } from '../../common/cart/cart';
import { CHECKOUT_KEY, sendCheckout } from './send-checkout';

const FIRST_RESEND_MS = 500;
const RESEND_MS = 4_000;

interface Outcomes {
  onPlaced: (orderId: string) => void;
  /** The cart holds the reason, for checkout to show. */
  onRefused: () => void;
}

/** Keeps asking after a checkout that got no answer, on any screen and after a restart. */
export function useCheckoutRecovery({ onPlaced, onRefused }: Outcomes): void {
  const { t } = useTranslation();
  const isInDoubt = cart.use((state) => state.inDoubt !== null);
  const isOnline = useIsOnline();
  const isSending = useIsMutating({ mutationKey: CHECKOUT_KEY }) > 0;
  const { mutate, isError } = useMutation({
    mutationKey: CHECKOUT_KEY,
    mutationFn: () => sendCheckout(),
    onSuccess(placed) {
      if (!placed) return;
      showToast({ kind: 'done', title: t('checkout.placed') });
      onPlaced(placed.order.id);
    },
    onError(error) {
      if (isRefusal(error)) onRefused();
    },
  });

  useEffect(() => {
    if (!isInDoubt || !isOnline || isSending) return;
    const timer = setTimeout(() => mutate(), isError ? RESEND_MS : FIRST_RESEND_MS);
    return () => clearTimeout(timer);
  }, [isInDoubt, isOnline, isSending, isError, mutate]);
}
