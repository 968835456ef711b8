import { refundRunner } from '../../../src/features/money';
import { reportPayment } from '../../online-order';
import { refundByProviderOf, type Ticket } from '../model/ticket';
import { addToWallet, PROVIDER } from '../model/world';
import { bodyOf, known, type Scene } from '../scene';
import { orderStep, sceneStep } from './step';

const tell = ({ server }: Scene, external_id: string, status: string) =>
  bodyOf(reportPayment(server, { id: '', external_id, invoice_url: '' }, status));

/** An attempt is for the price at checkout, whatever has happened to the bill since. */
async function pay(ticket: Ticket, scene: Scene) {
  const { provider, stage, priceAtCheckout } = ticket;
  const attempt = known(provider.open.pop());
  await tell(scene, attempt, 'PAID');
  provider.paid.push(attempt);
  provider[stage === 'unpaid' ? 'forBill' : 'unasked'] += priceAtCheckout;
  addToWallet(scene.world, PROVIDER, priceAtCheckout);
  if (stage === 'unpaid') Object.assign(ticket, { stage: 'new', isKnownToShop: true });
}

const isLate = ({ stage, provider }: Ticket) => stage !== 'unpaid' && provider.open.length > 0;

export const PROVIDER_STEPS = {
  'the provider reports a payment': orderStep(({ stage }) => stage === 'unpaid', pay, {
    weight: 1,
  }),
  'the provider reports a late payment': orderStep(
    (ticket) => isLate(ticket) && ticket.provider.paid.length === 0,
    pay,
  ),
  'the provider reports a second payment': orderStep(
    (ticket) => isLate(ticket) && ticket.provider.paid.length > 0,
    pay,
  ),
  'the provider repeats a report': orderStep(
    ({ provider }) => provider.paid.length > 0,
    ({ provider }, scene) => tell(scene, scene.dice.pick(provider.paid), 'PAID'),
  ),

  'an attempt expires, and the customer makes another': orderStep(
    ({ stage }) => stage === 'unpaid',
    async (ticket, scene) => {
      await tell(scene, known(ticket.provider.open.at(-1)), 'EXPIRED');
      const invoice = await bodyOf(scene.customerOf(ticket).post(`/orders/${ticket.id}/pay`));
      ticket.provider.open.push(invoice.external_id);
    },
  ),

  'the provider sends its refunds': sceneStep(
    ({ world }) => world.tickets.some((ticket) => refundByProviderOf(ticket) > 0),
    async ({ server, world }) => {
      await refundRunner.run(server.services);
      for (const ticket of world.tickets) {
        const amount = refundByProviderOf(ticket);
        ticket.provider.returned += amount;
        addToWallet(world, PROVIDER, 0, amount);
      }
    },
    { settles: true },
  ),
};
