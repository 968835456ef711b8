import { arrived, type Ticket, type Transfer, waitsForPayment } from '../model/ticket';
import { everyTransfer, isSpare, type Sent, twinsOf } from '../model/transfers';
import { bodyOf, known, type Scene } from '../scene';
import { hasRoom, place } from './ordering';
import { orderStep, stepOn } from './step';

const MAX_REPORTS = 5;

export const transfersWhere =
  (fits: (sent: Sent, scene: Scene) => boolean) =>
  (scene: Scene): Sent[] =>
    everyTransfer(scene.world).filter((sent) => fits(sent, scene));

const mayReport = ({ timesReported }: Ticket) => timesReported < MAX_REPORTS;
const isAlone = (sent: Sent, { world }: Scene) => twinsOf(world, sent).length === 0;

/** People copy a reference with whatever their wallet prints around it. */
const typed = ({ dice }: Scene, digits: string) =>
  dice.pick([digits, `Ref${digits}`, `Ref. No. ${digits.slice(0, 4)} ${digits.slice(4)}`]);

async function report(scene: Scene, ticket: Ticket, digits: string, fields: object) {
  const input = { reference: typed(scene, digits), ...fields };
  await bodyOf(scene.customerOf(ticket).post(`/orders/${ticket.id}/claim`, input));
  ticket.timesReported += 1;
  ticket.isKnownToShop = true;
}

function awaitAnswer({ ticket, transfer }: Sent) {
  transfer.state = waitsForPayment(ticket) ? 'checking' : 'loose';
  if (waitsForPayment(ticket)) ticket.stage = 'checking';
}

async function claim(scene: Scene, ticket: Ticket, digits: string) {
  const { wallets, dice } = scene;
  const wallet = dice.pick(wallets);
  const isAnother = ticket.transfers.length > 0;
  await report(scene, ticket, digits, { accountId: wallet.id, isAnother });

  const { claims } = await bodyOf(scene.customerOf(ticket).get(`/orders/${ticket.id}/transfer`));
  const { id, amount: asked } = known(
    (claims as Transfer[]).find((made) => !ticket.transfers.some(({ id }) => id === made.id)),
  );
  const transfer: Transfer = {
    id,
    digits,
    asked,
    wallet: wallet.provider,
    state: 'loose',
    amount: 0,
  };
  ticket.transfers.push(transfer);
  awaitAnswer({ ticket, transfer });
}

const isUnconfirmed = ({ state }: Transfer) => state !== 'arrived' && state !== 'carried';

/** With no transfer named, the customer means the only one that is still open to doubt. */
function retype(state: Transfer['state'], isTypo: boolean) {
  return stepOn(
    transfersWhere(
      (sent, scene) =>
        sent.transfer.state === state &&
        sent.ticket.transfers.length === 1 &&
        mayReport(sent.ticket) &&
        isAlone(sent, scene),
    ),
    async (sent, scene) => {
      const { ticket, transfer } = sent;
      if (isTypo) transfer.digits = scene.newDigits();
      const isOpen = isUnconfirmed(transfer);
      await report(scene, ticket, transfer.digits, isOpen ? {} : { corrects: transfer.id });
      if (isOpen) awaitAnswer(sent);
    },
  );
}

/** A new order, for which the customer gives the reference of an earlier transfer. */
const reuse = (fits: (sent: Sent) => boolean, customerOf: (ticket: Ticket) => number) =>
  stepOn(
    transfersWhere((sent, scene) => hasRoom(scene) && isAlone(sent, scene) && fits(sent)),
    async ({ ticket, transfer: { digits } }, scene) =>
      claim(scene, await place(scene, 'online', { customer: customerOf(ticket) }), digits),
  );

/** With other money on the order, nobody could say which of it a refund had been. */
const isAllItsMoney = ({ ticket, transfer }: Sent) =>
  transfer.state === 'arrived' && arrived(ticket).length + ticket.takings.length === 1;

const lateClaim = (fits: (ticket: Ticket) => boolean) =>
  orderStep(
    (ticket) => ticket.wasOnline && !waitsForPayment(ticket) && mayReport(ticket) && fits(ticket),
    (ticket, scene) => claim(scene, ticket, scene.newDigits()),
  );

export const CLAIM_STEPS = {
  'a transfer is claimed': orderStep(
    (ticket) => ticket.stage === 'unpaid' && mayReport(ticket),
    (ticket, scene) => claim(scene, ticket, scene.newDigits()),
    { weight: 1 },
  ),
  'a transfer comes late': lateClaim(({ transfers }) => transfers.length === 0),
  'a second transfer comes': lateClaim(({ transfers }) => transfers.length > 0),

  'a typo is corrected while it is checked': retype('checking', true),
  'a typo is corrected after Not received': retype('refused', true),
  'a typo is corrected on a transfer that nobody looked for': retype('loose', true),
  'a typo is corrected on a confirmed transfer': retype('arrived', true),
  'the same reference is given after Not received': retype('refused', false),
  'the same reference is given after No money': retype('no-money', false),

  "another customer's reference is repeated": reuse(
    ({ transfer }) => transfer.state === 'arrived',
    ({ customer }) => 1 - customer,
  ),
  'a confirmed transfer is offered for the next order': reuse(
    (sent) => isSpare(sent) && isAllItsMoney(sent),
    ({ customer }) => customer,
  ),
  'an unconfirmed transfer is offered for the next order': reuse(
    (sent) => isSpare(sent) && isUnconfirmed(sent.transfer),
    ({ customer }) => customer,
  ),
};
