import path from 'node:path';
import { expect } from '@playwright/test';
import { SAMPLE_PASSWORD, sampleEmail } from '../../apps/server/src/demo/sample-people';
import { createTown, PASSWORD, type Town } from '../../packages/contract/test/town';
import { runCommand } from '../../scripts/lib/run-command';
import type { RunningServer, ServerOptions } from '../../scripts/lib/start-server';
import { type BusyShop, openBusyShop } from './busy-shop';
import { leaveMoneyOpen } from './scene-money';
import { placeOrders } from './scene-orders';

/** The sample town, where orders wait for as long as a tour takes. */
export const TOUR_SERVER: ServerOptions = {
  command: 'demo',
  settings: { PAYMENTS: 'transfer', ACCEPT_TIMEOUT_SECONDS: '3600', MAX_WAITING_ORDERS: '10' },
};

export type Scene = Awaited<ReturnType<typeof setScene>>;

const account = ({ email }: { email: string }) => ({ email, password: PASSWORD });
const sample = (role: string) => ({ email: sampleEmail(role), password: SAMPLE_PASSWORD });

async function settleCustomer(town: Town) {
  const person = await town.signUp('customer', 'Maria Kristina Evangelista-Dimaculangan');
  const address = await person.api.createAddress({
    body: {
      label: 'Home',
      line: 'Block 12 Lot 34, Phase 2, Villa Esperanza Subdivision, Waling-Waling Street, Poblacion',
      notes: 'Green gate beside the sari-sari store. The dog is friendly.',
      lat: 15.6212,
      lng: 120.9522,
    },
  });
  return { ...person, addressId: address.id };
}

/**
 * Rides for a second restaurant too, so their cards and their cash say which. Another rider there
 * has reported their order delivered.
 */
async function hireSharedRider(town: Town, shop: BusyShop) {
  const sharedRider = await shop.hire({ isRider: true });
  await sharedRider.api.updateMe({ body: { name: 'Second Rider' } });
  const otherShop = await town.openShop({ name: 'Lugawan ni Mang Tomas' });
  const secondJob = { email: sharedRider.email, isRider: true };
  await sharedRider.api.joinStaff({
    body: await otherShop.owner.api.inviteStaff({ params: otherShop.params, body: secondJob }),
  });
  const neighbour = await town.newCustomer();
  const lateRider = await otherShop.hire({ isRider: true });
  for (const isDelivered of [true, false]) {
    const { id: orderId } = await otherShop.advance(
      await otherShop.order(neighbour),
      'accept',
      'ready',
    );
    const step = { params: { orderId }, idempotencyKey: '' };
    await sharedRider.api.assignOrder({ ...step, body: { riderId: sharedRider.id } });
    if (isDelivered)
      await sharedRider.api
        .dispatchOrder(step)
        .then(() => sharedRider.api.deliverOrder({ ...step, body: {} }));
    else
      await expect(lateRider.api.deliverOrder({ ...step, body: {} })).rejects.toThrow('isReported');
  }

  return { sharedRider, otherOwner: otherShop.owner };
}

/** Adds to the sample town a restaurant in mid-rush, one at closing time, and people who have nothing yet. */
export async function setScene(server: RunningServer) {
  const town = createTown(server.url);
  const [shop, customer] = [await openBusyShop(town), await settleCustomer(town)];
  const carinderia = await town.openShop({ name: 'Carinderia ni Aling Bebang' });
  await carinderia.addWallet();
  await Promise.all(
    [shop, carinderia].map(({ id }) =>
      runCommand(path.join(server.dataDir, 'demo'), 'restaurants', 'approve', id),
    ),
  );
  const lateShop = await leaveMoneyOpen(town, carinderia);
  const rider = await shop.hire({ isRider: true });
  const orders = await placeOrders(shop, customer, rider);
  const invite = await shop.owner.api.inviteStaff({
    params: shop.params,
    body: { email: 'juan.miguel.evangelista@example.test', isKitchen: true, isRider: true },
  });

  const prankster = await settleCustomer(town);
  const prank = await shop.advance(await shop.order(prankster), 'reject');
  await shop.owner.api.blockCustomer({ params: shop.params, body: { orderId: prank.id } });

  const emptyShop = await town.openShop({ name: 'Bagong Kainan' });
  const { params, owner, item, category } = emptyShop;
  await owner.api.deleteItem({ params: { ...params, itemId: item.id } });
  await owner.api.deleteCategory({ params: { ...params, categoryId: category.id }, query: {} });

  const { sharedRider, otherOwner } = await hireSharedRider(town, shop);

  return {
    town,
    customer,
    rider,
    shop,
    emptyShop,
    lateShop,
    orders,
    addressId: customer.addressId,
    inviteToken: invite.inviteToken,
    /** The demo prints its mail. */
    mail: server.output,
    people: {
      customer: account(customer),
      newCustomer: account(await town.signUp()),
      sampleCustomer: sample('customer'),
      owner: account(shop.owner),
      newOwner: account(emptyShop.owner),
      lateOwner: account(carinderia.owner),
      lateRider: account(lateShop.rider),
      sampleOwner: sample('owner'),
      rider: account(rider),
      sharedRider: account(sharedRider),
      otherOwner: account(otherOwner),
      sampleRider: sample('rider'),
    },
  };
}
