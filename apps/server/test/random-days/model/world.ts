import { amountOf, type Ticket } from './ticket';

export const OWNER = 'Sample Owner';
export const PROVIDER = 'the provider';

export interface Handover {
  id: string;
  holder: string;
  day: string;
  /** What its holder should have brought. */
  expected: number;
  received: number;
  repaid: number;
  forgiven: number;
}

type TillLine = 'collected' | 'handedOver' | 'repaid' | 'refunded';

export type World = ReturnType<typeof createWorld>;

/** Who really holds the money. People go by their names. */
export function createWorld(firstDay: string) {
  return {
    days: [firstDay],
    today: firstDay,
    tickets: [] as Ticket[],
    /** What each person has taken or paid out since their last hand-over. */
    pockets: [] as { name: string; ticket: Ticket; amount: number }[],
    handovers: [] as Handover[],
    /** Each time that the till gained or lost. */
    till: [] as { day: string; line: TillLine; amount: number }[],
    /** Each time that a wallet did. Taking back a mistake is a receipt below zero, on the mistake's day. */
    wallets: [] as { day: string; wallet: string; received: number; sent: number }[],
    /** Each time that cash passed between a customer and the restaurant's people. */
    door: [] as { day: string; taken: number; returned: number; isFromTill?: boolean }[],
  };
}

export const owedOn = ({ expected, received, repaid, forgiven }: Handover) =>
  expected - received - repaid - forgiven;

export const pocketOf = ({ pockets }: World, holder: string, only?: Ticket) =>
  amountOf(pockets.filter(({ name, ticket }) => name === holder && ticket === (only ?? ticket)));

/** Someone who holds one order's cash and is owed as much for another still has a hand-over to make. */
export function holdersOf(world: World) {
  const open = world.pockets.filter(({ name, ticket }) => pocketOf(world, name, ticket) !== 0);
  return [...new Map(open.map(({ name }) => [name, pocketOf(world, name)]))];
}

export function addToTill(world: World, line: TillLine, amount: number, day = world.today) {
  world.till.push({ day, line, amount });
}

export function addToWallet(
  world: World,
  wallet: string,
  received: number,
  sent = 0,
  day = world.today,
) {
  world.wallets.push({ day, wallet, received, sent });
}
