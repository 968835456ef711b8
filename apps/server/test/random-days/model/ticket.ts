// What everyone concerned knows of one order. Nothing in this folder imports the product.

export const sum = <Row>(rows: readonly Row[], amountOf: (row: Row) => number) =>
  rows.reduce((total, row) => total + amountOf(row), 0);

export interface Transfer {
  foundOn?: string;
  id: string;
  digits: string;
  wallet: string;
  /** Staff are `checking` it or have `refused` it, or it is `loose`: nobody has looked. */
  state: 'checking' | 'refused' | 'loose' | 'no-money' | 'arrived' | 'carried';
  /** What the screens say to look for, and what was found. */
  asked: number;
  amount: number;
  /** It came when nothing was owed, so it goes back whatever becomes of the bill. */
  isUnasked?: boolean;
}

/** Cash that someone says they took from the customer. */
export interface Taking {
  day?: string;
  by: string;
  amount: number;
  /** Said too late, and the kitchen has yet to believe it. */
  isInDoubt?: boolean;
  /** For a report: whether the rider saw the ID that the order was waiting for. */
  sawId?: boolean;
  handoverId?: string;
}

export interface Ticket {
  id: string;
  number: string;
  day: string;
  customer: number;
  stage: 'unpaid' | 'checking' | 'new' | 'accepted' | 'out' | 'delivered' | 'void' | 'lost';
  isKnownToShop: boolean;
  wasOnline: boolean;
  lossCause?: string;
  fullPrice: number;
  priceAtCheckout: number;
  senior: 'none' | 'unchecked' | 'shown' | 'missing';
  hasReceipt?: boolean;

  rider?: string;
  /** Riders who left with the food and have no signal, with what their screens said to collect. */
  offline: Taking[];

  transfers: Transfer[];
  timesReported: number;
  /** Through a provider: attempts by their ids, what paid the bill, what came unasked, what went back. */
  provider: { open: string[]; paid: string[]; forBill: number; unasked: number; returned: number };
  takings: Taking[];
  refundedByHand: number;
  writtenOff: number;

  /** For an order that is no sale: the most that the restaurant keeps of each kind of money. */
  keeps: { online: number; cash: number };
  awaits: { refundDecision?: boolean; wordOnCash?: boolean };
  refundWasDeclined?: boolean;
  voidOutcome?: string;
}

/** 20% of one dish of 250.00, at a restaurant that is not VAT-registered. */
export const SENIOR_SAVING = 5_000;

export const totalOf = ({ fullPrice, senior }: Ticket) =>
  fullPrice - (senior === 'unchecked' || senior === 'shown' ? SENIOR_SAVING : 0);

const isNoSale = ({ stage }: Ticket) => stage === 'void' || stage === 'lost';
export const isOpen = (ticket: Ticket) => !isNoSale(ticket) && ticket.stage !== 'delivered';
export const waitsForPayment = ({ stage }: Ticket) => stage === 'unpaid' || stage === 'checking';

export const inDoubt = ({ takings }: Ticket) => takings.filter(({ isInDoubt }) => isInDoubt);
export const believed = ({ takings }: Ticket) => takings.filter(({ isInDoubt }) => !isInDoubt);
export const amountOf = (rows: readonly { amount: number }[]) => sum(rows, ({ amount }) => amount);

export const arrived = ({ transfers }: Ticket) => transfers.filter(({ amount }) => amount > 0);
const unsettled = ({ transfers }: Ticket) =>
  transfers.filter(({ state }) => state === 'refused' || state === 'loose');

export const cashOf = (ticket: Ticket) => amountOf(believed(ticket));

export const onlineForBill = (ticket: Ticket) =>
  amountOf(arrived(ticket).filter(({ isUnasked }) => !isUnasked)) + ticket.provider.forBill;

/** What the restaurant has of the customer's money, leaving out what a provider is to send back. */
function heldOf(ticket: Ticket) {
  const { provider, keeps, refundedByHand } = ticket;
  const throughProvider = isNoSale(ticket) && keeps.online === 0 ? 0 : provider.forBill;
  return amountOf(arrived(ticket)) + throughProvider + cashOf(ticket) - refundedByHand;
}

/** Nobody keeps more than the bill, or more than they have. */
export function keptOf(ticket: Ticket) {
  if (!isNoSale(ticket)) return 0;
  const { online, cash } = ticket.keeps;
  const wanted = Math.min(online, onlineForBill(ticket)) + Math.min(cash, cashOf(ticket));
  return Math.max(0, Math.min(wanted, totalOf(ticket), heldOf(ticket)));
}

const earnedBy = (ticket: Ticket) =>
  isNoSale(ticket) ? keptOf(ticket) : totalOf(ticket) - ticket.writtenOff;

export function refundByHandOf(ticket: Ticket) {
  const unasked = amountOf(arrived(ticket).filter(({ isUnasked }) => isUnasked));
  return Math.max(0, heldOf(ticket) - earnedBy(ticket), unasked - ticket.refundedByHand);
}

export const dueOf = (ticket: Ticket) =>
  isNoSale(ticket) ? 0 : earnedBy(ticket) - (heldOf(ticket) - refundByHandOf(ticket));

/** Money that turns up pays what the owner had given up, before any of it is too much. */
export function turnUp(ticket: Ticket, happen: () => void) {
  const before = refundByHandOf(ticket);
  happen();
  if (isNoSale(ticket)) return;
  ticket.writtenOff -= Math.max(0, Math.min(ticket.writtenOff, refundByHandOf(ticket) - before));
}

export function refundByProviderOf(ticket: Ticket) {
  const { forBill, unasked, returned } = ticket.provider;
  return unasked + (isNoSale(ticket) && ticket.keeps.online === 0 ? forBill : 0) - returned;
}

export const refundDueOf = (ticket: Ticket) => refundByHandOf(ticket) + refundByProviderOf(ticket);
export const refundedOf = (ticket: Ticket) => ticket.refundedByHand + ticket.provider.returned;

export const isLeftUnpaid = (ticket: Ticket) => ticket.stage === 'delivered' && dueOf(ticket) > 0;

export const waitsForOwner = (ticket: Ticket) =>
  refundDueOf(ticket) > 0 ||
  isLeftUnpaid(ticket) ||
  unsettled(ticket).length + inDoubt(ticket).length > 0 ||
  Object.values(ticket.awaits).includes(true);

export function lose(ticket: Ticket, lossCause: string) {
  Object.assign(ticket, { stage: 'lost', lossCause });
  stopChecking(ticket);
}

export function stopChecking({ transfers }: Ticket) {
  for (const transfer of transfers) if (transfer.state === 'checking') transfer.state = 'loose';
}
