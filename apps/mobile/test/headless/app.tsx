import type { Order } from '@food-delivery/contract';
import { MutationObserver, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'react-test-renderer';
import { api } from '../../src/data/api';
import { giveCommand, usePendingCommands } from '../../src/data/command-queue';
import { useDeliveryOrders } from '../../src/data/deliveries';
import { cachedOrders } from '../../src/data/order-cache';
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
import { useDeliveries } from '../../src/features/rider/deliveries/use-deliveries';
import type { HeadlessApp, ListName } from './handset';
import { onShow } from './platform';

const shown: Record<ListName, Order[]> = { board: [], deliveries: [], mine: [] };
let queuedCount = 0;

function useShow(list: ListName, stored: Order[] | undefined, onScreen: Order[] | undefined) {
  useEffect(() => onShow(list, stored ?? []), [list, stored]);
  useEffect(() => void Object.assign(shown, { [list]: onScreen ?? [] }), [list, onScreen]);
}

function Board({ restaurantId }: { restaurantId: string }) {
  const { data } = useBoardOrders(restaurantId);
  const withPending = useWithPending();
  useShow('board', data, data?.map(withPending));
  return null;
}

function Deliveries() {
  useShow('deliveries', useDeliveryOrders().data, useDeliveries().data);
  return null;
}

function MyOrders() {
  const { data } = useMyOrders();
  useCheckoutRecovery({ onPlaced: () => undefined, onRefused: () => undefined });
  useShow('mine', data, data);
  return null;
}

function Root() {
  useBackgroundSync();
  const memberships = useSession((state) => state.user?.memberships);
  const workplace = useWorkplaceIfAny();
  const pending = usePendingCommands();
  useEffect(() => void (queuedCount = pending.length), [pending]);
  if (!memberships) return null;
  if (memberships.length === 0) return <MyOrders />;
  return (
    <>
      {workplace && <Board restaurantId={workplace.restaurantId} />}
      <Deliveries />
    </>
  );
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
  orders: (list) => shown[list],
  cachedOrders,
  isWaiting: () => queuedCount > 0 || cart.read().inDoubt !== null,
  checkOut: (request) => new MutationObserver(queryClient, checkout).mutate(request),
  giveCommand,
  close() {
    screen.unmount();
    queryClient.clear();
  },
};
