import { expiryRoutine } from '../../../src/features/orders';
import {
  isOpen,
  lose,
  SENIOR_SAVING,
  stopChecking,
  type Ticket,
  waitsForPayment,
} from '../model/ticket';
import { bodyOf, COOK, known, type Scene } from '../scene';
import { orderStep, sceneStep } from './step';

const MAX_OPEN_ORDERS = 6;
const SENIOR = {
  idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
  idCard: { type: 'senior', name: 'Sample Senior', number: '12345', consent: true },
};

export async function place(
  scene: Scene,
  method: 'cod' | 'online',
  { customer = scene.dice.upTo(2), isSenior = scene.dice.chance(0.3) } = {},
) {
  const { shop, world, dice } = scene;
  const qty = 1 + dice.upTo(3);
  const person = known(scene.customers[customer]);
  const lines = [{ itemId: shop.item.id, qty, choiceIds: [] }];
  const cart = shop.cart(person, { lines, paymentMethod: method, ...(isSenior && SENIOR) });
  const { id, number, invoice } = await bodyOf(person.post('/orders', cart));

  const fullPrice = qty * 25_000 + 4_900;
  const ticket: Ticket = {
    ...{ id, number, customer, day: world.today },
    stage: method === 'cod' ? 'new' : 'unpaid',
    isKnownToShop: method === 'cod',
    wasOnline: method === 'online',
    fullPrice,
    priceAtCheckout: fullPrice - (isSenior ? SENIOR_SAVING : 0),
    senior: isSenior ? 'unchecked' : 'none',
    offline: [],
    transfers: [],
    timesReported: 0,
    provider: { open: [], paid: [], forBill: 0, unasked: 0, returned: 0 },
    takings: [],
    refundedByHand: 0,
    writtenOff: 0,
    keeps: { online: 0, cash: 0 },
    awaits: {},
  };
  if (invoice && !scene.isByTransfer) ticket.provider.open.push(invoice.external_id);
  world.tickets.push(ticket);
  return ticket;
}

export const hasRoom = ({ world }: Scene) => world.tickets.filter(isOpen).length < MAX_OPEN_ORDERS;
const isUnanswered = (ticket: Ticket) => waitsForPayment(ticket) || ticket.stage === 'new';

/** Whatever nobody had answered has timed out, which may have paused the restaurant. */
async function afterLongWait({ server, shop, world }: Scene) {
  await expiryRoutine.run(server.services);
  await bodyOf(shop.owner.put(`${shop.path}/pause`, { isPaused: false }));
  const causes = { unpaid: 'unpaid', checking: 'unconfirmed', new: 'unanswered' };
  for (const ticket of world.tickets.filter(isUnanswered))
    lose(ticket, causes[ticket.stage as keyof typeof causes]);
}

export const ORDERING_STEPS = {
  'a cash order': sceneStep(hasRoom, (scene) => place(scene, 'cod'), {
    weight: 0.7,
  }),
  'an online order': sceneStep(hasRoom, (scene) => place(scene, 'online'), {
    weight: 0.7,
  }),

  "a senior's online order": sceneStep(hasRoom, (scene) =>
    place(scene, 'online', { isSenior: true }),
  ),

  'a switch to cash': orderStep(waitsForPayment, async (ticket, scene) => {
    await bodyOf(scene.customerOf(ticket).post(`/orders/${ticket.id}/switchToCash`));
    Object.assign(ticket, { stage: 'new', isKnownToShop: true });
    stopChecking(ticket);
  }),

  'the customer cancels': orderStep(
    isUnanswered,
    async (ticket, scene) => {
      await bodyOf(scene.customerOf(ticket).post(`/orders/${ticket.id}/cancel`, {}));
      lose(ticket, 'customer');
    },
    { settles: true },
  ),

  'the kitchen rejects': orderStep(
    ({ stage }) => stage === 'new',
    async (ticket, { give }) => {
      await give(COOK, ticket, 'reject', { reason: 'Out of rice' });
      lose(ticket, 'rejected');
    },
  ),

  'orders time out': sceneStep(
    ({ world }) => world.tickets.some(isUnanswered),
    (scene) => {
      scene.server.clock.advance(11 * 60);
      return afterLongWait(scene);
    },
  ),

  midnight: sceneStep(
    ({ world }) => world.tickets.some(({ day, stage }) => day === world.today && stage === 'out'),
    (scene) => {
      const { world, server } = scene;
      world.today = new Date(Date.parse(world.today) + 86_400_000).toISOString().slice(0, 10);
      world.days.push(world.today);
      server.clock.set(`${world.today}T00:00:01+08:00`);
      return afterLongWait(scene);
    },
  ),
};
