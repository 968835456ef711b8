import { type Centavos, formatMoney } from '@food-delivery/domain';
import { useServerInfo } from '../data/server-info';

export const useCurrency = () => useServerInfo()?.currency ?? '';

/** Formats an amount in this server's currency. */
export function useMoney(): (amount: Centavos) => string {
  const currency = useCurrency();
  return (amount) => formatMoney(amount, currency);
}
