import { dueOf, refundByHandOf, type Ticket, type Transfer } from './ticket';
import { addToWallet, type World } from './world';

export interface Sent {
  ticket: Ticket;
  transfer: Transfer;
}

export const everyTransfer = ({ tickets }: World): Sent[] =>
  tickets.flatMap((ticket) => ticket.transfers.map((transfer) => ({ ticket, transfer })));

/** The same digits, given on other orders. */
export const twinsOf = (world: World, { ticket, transfer }: Sent) =>
  everyTransfer(world).filter(
    (other) => other.ticket !== ticket && other.transfer.digits === transfer.digits,
  );

/** Of a transfer whose order came to nothing, what has not gone back and is not to be kept. */
function spareOf({ ticket, transfer: { state, amount, asked, isUnasked } }: Sent) {
  if (ticket.stage !== 'lost' || state === 'carried') return 0;
  if (state !== 'arrived') return asked;
  const isKept = ticket.keeps.online === Infinity && !isUnasked;
  return isKept ? 0 : Math.min(amount, refundByHandOf(ticket));
}

export const isSpare = (sent: Sent) => spareOf(sent) > 0;

/** The customer's own spare transfer, of which this claim is a second mention. */
export const sourceOf = (world: World, sent: Sent) =>
  twinsOf(world, sent).find(
    (twin) => twin.ticket.customer === sent.ticket.customer && isSpare(twin),
  );

/** Someone looked in the wallet and found this much, which may be other than was thought. */
export function find(world: World, { ticket, transfer }: Sent, amount: number) {
  if (transfer.state !== 'arrived') transfer.foundOn = world.today;
  addToWallet(world, transfer.wallet, amount - transfer.amount, 0, transfer.foundOn);
  if (transfer.state !== 'arrived') transfer.isUnasked = dueOf({ ...ticket, writtenOff: 0 }) === 0;
  if (amount > 0) transfer.asked = amount;
  Object.assign(transfer, { amount, state: amount > 0 ? 'arrived' : 'no-money' });
}

/** Money that was in the wallet stays there, and now pays for the other order. */
export function carry(world: World, source: Sent, sent: Sent) {
  const [old, amount] = [source.transfer, spareOf(source)];
  if (old.state === 'arrived') {
    old.amount -= amount;
    Object.assign(sent.transfer, { state: 'arrived', amount, foundOn: old.foundOn });
  }
  sent.transfer.wallet = old.wallet;
  old.state = 'carried';
  find(world, sent, amount);
}

export function refundByTransfer(world: World, ticket: Ticket, wallet: string, amount: number) {
  ticket.refundedByHand += amount;
  addToWallet(world, wallet, 0, amount);
}
