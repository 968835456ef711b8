import {
  type Client,
  isProblem,
  isRefusal,
  type Order,
  type orderEndpoints,
  type Problem,
  type transferEndpoints,
  Unreachable,
} from '@food-delivery/contract';
import type { StaffCommand } from '@food-delivery/domain';

export interface QueuedCommand {
  /** The idempotency key: however often it is sent, the command takes effect once. */
  key: string;
  orderId: string;
  orderNumber: string;
  command: StaffCommand;
  queuedAt: string;
}

type OrderClient = Client<typeof orderEndpoints & typeof transferEndpoints>;

interface Queue {
  list: () => QueuedCommand[];
  onDone: (queued: QueuedCommand, order: Order) => void;
  onRefused: (queued: QueuedCommand, refusal: Problem) => void;
}

/**
 * Sends the queue's commands one at a time, oldest first, until it is empty or the server cannot be
 * reached or is too busy. A command that the server fails on holds up its own order and no other.
 */
export async function replayCommands(client: OrderClient, queue: Queue): Promise<void> {
  const heldOrders = new Set<string>();
  const next = () => queue.list().find(({ orderId }) => !heldOrders.has(orderId));

  for (let queued = next(); queued; queued = next()) {
    try {
      queue.onDone(queued, await sendCommand(client, queued));
    } catch (error) {
      if (error instanceof Unreachable || isProblem(error, 'overloaded')) return;
      if (isRefusal(error)) queue.onRefused(queued, error);
      else heldOrders.add(queued.orderId);
    }
  }
}

function sendCommand(client: OrderClient, { key, orderId, command }: QueuedCommand) {
  const input = { params: { orderId }, idempotencyKey: key };
  switch (command.type) {
    case 'accept':
      return client.acceptOrder({ ...input, body: command });
    case 'reject':
      return client.rejectOrder({ ...input, body: command });
    case 'assign':
      return client.assignOrder({ ...input, body: command });
    case 'recordReceipt':
      return client.recordReceipt({ ...input, body: command });
    case 'callOff':
      return client.cancelOrder({ ...input, body: command });
    case 'confirmClaim':
    case 'refuseClaim':
      return client[command.type]({ ...input, body: command });
    case 'checkId':
      return client.checkId({ ...input, body: command });
    case 'failDelivery':
      return client.failDelivery({ ...input, body: command });
    case 'delay':
      return client.delayOrder({ ...input, body: command });
    case 'void':
      return client.voidOrder({ ...input, body: command });
    case 'decideRefund':
      return client.decideRefund({ ...input, body: command });
    case 'settleStrayCash':
      return client.settleStrayCash({ ...input, body: command });
    default:
      return client[`${command.type}Order`](input);
  }
}
