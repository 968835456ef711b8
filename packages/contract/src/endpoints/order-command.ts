import { order } from './order';

/** What all commands to an order have in common. */
export const command = <Name extends string>(name: Name, summary: string) =>
  ({
    summary,
    method: 'POST',
    path: `/orders/:orderId/${name}`,
    access: 'order-party',
    idempotent: true,
    output: order,
  }) as const;
