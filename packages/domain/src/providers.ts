interface ProviderTraits {
  /**
   * The customer sends the money to one of the restaurant's own accounts, staff confirm it, and the
   * owner sends any refund. Otherwise the provider reports each payment, and refunds it whole.
   */
  isByHand: boolean;
  movesRealMoney: boolean;
}

/** What each way to pay online can do. Features ask this, and never a provider's name. */
const PROVIDERS = {
  transfer: { isByHand: true, movesRealMoney: true },
  test: { isByHand: false, movesRealMoney: false },
} satisfies Record<string, ProviderTraits>;

export type PaymentProviderName = keyof typeof PROVIDERS;
export const PAYMENT_PROVIDERS = Object.keys(PROVIDERS) as PaymentProviderName[];

type MaybeProvider = PaymentProviderName | null | undefined;

export const isByHand = (name: MaybeProvider) => !!name && PROVIDERS[name].isByHand;
export const isAutomatic = (name: MaybeProvider) => !!name && !PROVIDERS[name].isByHand;
export const isPretend = (name: MaybeProvider) => !!name && !PROVIDERS[name].movesRealMoney;
