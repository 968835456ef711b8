import { dueOf, refundedOf, type Ticket, turnUp } from '../model/ticket';
import { carry, find, refundByTransfer, type Sent, sourceOf, twinsOf } from '../model/transfers';
import { bodyOf, COOK, known, type Scene } from '../scene';
import { transfersWhere } from './claims';
import { partOf, stepOn } from './step';

const isChecking = ({ transfer }: Sent) => transfer.state === 'checking';
const isInDoubt = ({ transfer: { state } }: Sent) => state === 'refused' || state === 'loose';
const isFresh = (sent: Sent, { world }: Scene) => isChecking(sent) && !sourceOf(world, sent);

async function confirm({ ticket, transfer }: Sent, { give, dice }: Scene, amount?: number) {
  const prepMinutes = dice.chance(0.3) ? 20 : undefined;
  await give(COOK, ticket, 'confirmClaim', {
    claimId: transfer.id,
    amount,
    acceptAtMinutes: prepMinutes,
  });
  ticket.stage = prepMinutes ? 'accepted' : 'new';
}

/** With no amount, staff agree that what was asked for came. */
const received = (amountOf: (due: number, scene: Scene) => number | undefined, weight?: number) =>
  stepOn(
    transfersWhere(isFresh),
    async (sent, scene) => {
      const due = dueOf(sent.ticket);
      const amount = amountOf(due, scene);
      await confirm(sent, scene, amount);
      find(scene.world, sent, amount ?? due);
    },
    { weight },
  );

const carried = (wasConfirmed: boolean) =>
  stepOn(
    transfersWhere((sent, { world }) => {
      const source = isChecking(sent) && sourceOf(world, sent);
      return !!source && (source.transfer.state === 'arrived') === wasConfirmed;
    }),
    async (sent, scene) => {
      const source = known(sourceOf(scene.world, sent));
      await confirm(sent, scene);
      carry(scene.world, source, sent);
    },
    { weight: 3 },
  );

const settle = ({ shop }: Scene, { transfer }: Sent, word: string, input?: object) =>
  shop.owner.put(`${shop.path}/claims/${transfer.id}/${word}`, input);

async function recordArrival(sent: Sent, scene: Scene, amount: number) {
  await bodyOf(settle(scene, sent, 'received', { amount }));
  turnUp(sent.ticket, () => find(scene.world, sent, amount));
  if (sent.ticket.stage === 'unpaid') sent.ticket.stage = 'new';
}

/** Once some has gone back, saying that less came would be a second mistake. */
const corrected = (amountOf: (amount: number, scene: Scene) => number) =>
  stepOn(
    transfersWhere(
      ({ ticket, transfer }) =>
        transfer.state === 'arrived' && transfer.amount > 1 && refundedOf(ticket) === 0,
    ),
    (sent, scene) => recordArrival(sent, scene, amountOf(sent.transfer.amount, scene)),
  );

const isNotChecked = ({ stage }: Ticket) => stage !== 'checking';

export const TRANSFER_STEPS = {
  'a transfer is received': received(() => undefined, 0.5),
  'a part payment is received': received((due, scene) => partOf(scene, due)),
  'an overpayment is received': received((due, scene) => due + partOf(scene, 20_000)),
  'a confirmed transfer is carried over': carried(true),
  'an unconfirmed transfer is carried over': carried(false),

  'a transfer is not received': stepOn(
    transfersWhere(isChecking),
    async ({ ticket, transfer }, { give }) => {
      await give(COOK, ticket, 'refuseClaim', { claimId: transfer.id });
      [ticket.stage, transfer.state] = ['unpaid', 'refused'];
    },
  ),

  'the owner finds a transfer': stepOn(
    transfersWhere((sent) => isInDoubt(sent) && isNotChecked(sent.ticket)),
    (sent, scene) => {
      const { asked } = sent.transfer;
      return recordArrival(sent, scene, scene.dice.pick([asked, partOf(scene, 2 * asked)]));
    },
    { settles: true },
  ),
  'the owner finds no money': stepOn(
    transfersWhere(isInDoubt),
    async (sent, scene) => {
      await bodyOf(settle(scene, sent, 'no-money'));
      sent.transfer.state = 'no-money';
    },
    { settles: true },
  ),
  'the owner finds a transfer and sends it all back': stepOn(
    transfersWhere((sent, { world }) => isInDoubt(sent) && twinsOf(world, sent).length === 0),
    async (sent, scene) => {
      const { ticket, transfer } = sent;
      await bodyOf(settle(scene, sent, 'refund', { refundReference: scene.newDigits() }));
      find(scene.world, sent, transfer.asked);
      transfer.isUnasked = true;
      refundByTransfer(scene.world, ticket, transfer.wallet, transfer.asked);
    },
  ),

  'No money is refused for a confirmed transfer': stepOn(
    transfersWhere(({ transfer }) => transfer.state === 'arrived'),
    (sent, scene) => settle(scene, sent, 'no-money').expect(409),
  ),
  'less came than was confirmed': corrected((amount, scene) => partOf(scene, amount)),
  'more came than was confirmed': corrected((amount, scene) => amount + partOf(scene, 20_000)),
  'nothing came of what was confirmed': corrected(() => 0),
};
