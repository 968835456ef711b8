import type { Order } from '@food-delivery/contract';
import { MutationObserver, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'react-test-renderer';
import { api } from '../../src/data/api';
import { giveCommand, usePendingCommands } from '../../src/data/command-queue';
import { useBoardOrders, useMyOrders } from '../../src/data/orders';
import { useWithPending } from '../../src/data/pending-orders';
import { queryClient } from '../../src/data/query-client';
import { signInWith } from '../../src/data/session';
import { useSession } from '../../src/data/session-state';
import { useBackgroundSync } from '../../src/data/use-background-sync';
import { useWorkplaceIfAny } from '../../src/data/workplace';
import { cart } from '../../src/features/common/cart/cart';
import { CHECKOUT_KEY, sendCheckout } from '../../src/features/customer/checkout/send-checkout';
import { useCheckoutRecovery } from '../../src/features/customer/checkout/use-checkout-recovery';
import type { HeadlessApp } from './handset';
import { onShow } from './platform';

let shown: Order[] = [];
let queuedCount = 0;

function Board({ restaurantId }: { restaurantId: string }) {
  const { data } = useBoardOrders(restaurantId);
  const withPending = useWithPending();
  const pending = usePendingCommands();
  useEffect(() => onShow(data ?? []), [data]);
  useEffect(() => {
    shown = data?.map(withPending) ?? [];
    queuedCount = pending.length;
  }, [data, withPending, pending]);
  return null;
}

function MyOrders() {
  const { data } = useMyOrders();
  useCheckoutRecovery({ onPlaced: () => undefined, onRefused: () => undefined });
  useEffect(() => onShow((shown = data ?? [])), [data]);
  return null;
}

function Root() {
  useBackgroundSync();
  const isSignedIn = useSession((state) => state.user !== null);
  const workplace = useWorkplaceIfAny();
  if (!isSignedIn) return null;
  return workplace ? <Board restaurantId={workplace.restaurantId} /> : <MyOrders />;
}

// eslint-disable-next-line @typescript-eslint/no-deprecated -- the screen tests render with it too
const screen = create(
  <QueryClientProvider client={queryClient}>
    <Root />
  </QueryClientProvider>,
);

const checkout = { mutationKey: CHECKOUT_KEY, mutationFn: sendCheckout };

/** The real session, client, cache, socket, queue and checkout, for the server's soak test. */
export const app: HeadlessApp = {
  api,
  signIn: (email, password) => signInWith(() => api.signIn({ body: { email, password } })),
  orders: () => shown,
  isWaiting: () => queuedCount > 0 || cart.read().inDoubt !== null,
  checkOut: (request) => new MutationObserver(queryClient, checkout).mutate(request),
  giveCommand,
  close() {
    screen.unmount();
    queryClient.clear();
  },
};
