import type { PaymentProviderName } from '@food-delivery/domain';
import type { Dice } from '../dice';
import type { Ledger } from '../ledger';
import type { Network } from '../phone/network';
import type { Phone } from '../phone/phone';

/** What everyone shares for one evening. */
export interface Scene {
  payments: PaymentProviderName;
  ledger: Ledger;
  network: Network;
  /** Checkouts that were placed or are in doubt, and how many there may be by now. */
  orders: { begun: number; placed: number; allowed: number };
  isOver: boolean;
}

export interface Person {
  phone: Phone;
  dice: Dice;
}
