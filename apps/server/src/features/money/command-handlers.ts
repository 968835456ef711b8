import { commandOrder, type CommandHandlers, withOrder } from '../orders';
import { returnCash } from './settling/refund-by-hand';
import { confirmClaim } from './transfers/confirm-claim';
import { withTransfers } from './transfers/with-transfers';

/** The order commands that also need the ledger, or the restaurant's other transfers. */
export const moneyCommandHandlers = {
  confirmClaim: (call, services) =>
    withTransfers(call, services, (tx, order, actor) => confirmClaim(tx, order, actor, call.body)),

  void: (call, services) =>
    withOrder(call, services, async (tx, order, actor) => {
      const voided = await commandOrder(tx, order, { ...call.body, type: 'void' }, actor);
      return returnCash(tx, voided, actor, call.body.returnedBy);
    }),

  settleStrayCash: (call, services) =>
    withOrder(call, services, async (tx, order, actor) => {
      const settled = await commandOrder(
        tx,
        order,
        { ...call.body, type: 'settleStrayCash' },
        actor,
      );
      return returnCash(tx, settled, actor, call.body.returnedBy);
    }),
} satisfies Partial<CommandHandlers>;
