import { accounts } from './accounts';
import { infra } from './infra';
import { orders } from './orders';
import { payments } from './payments';
import { places } from './places';
import { restaurants } from './restaurants';

export const firstRelease = [infra, accounts, restaurants, orders, payments, places].join('\n');
