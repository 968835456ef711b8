import type { PaymentAccount } from '@food-delivery/contract';
import { useState } from 'react';

/** The account to show for paying. `replaced` is the one shown before, if its owner has since taken it away. */
export function useChosenAccount(accounts: PaymentAccount[]) {
  const [chosen, setChosen] = useState<PaymentAccount>();
  const [first] = accounts;
  if (!chosen && first) setChosen(first);
  const current = accounts.find(({ id }) => id === chosen?.id);

  return {
    account: current ?? first,
    replaced: current ? undefined : chosen,
    choose: (id: string) => setChosen(accounts.find((account) => account.id === id)),
  };
}
