import { accounts } from './accounts';
import { cash } from './cash';
import { infra } from './infra';
import { orders } from './orders';
import { payments } from './payments';
import { places } from './places';
import { restaurants } from './restaurants';

export const firstRelease = [infra, accounts, restaurants, orders, payments, cash, places].join(
  '\n',
);
