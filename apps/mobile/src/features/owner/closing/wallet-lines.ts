import type { Closing, Movement } from '@food-delivery/contract';
import { type Centavos, effectOn, isPretend } from '@food-delivery/domain';

/** One entry to look for in a wallet's own history. */
export interface WalletLine {
  movement: Movement;
  /** Below zero for what left the wallet. */
  gain: Centavos;
  /** It names the amount, so it lapses if that is corrected. */
  tick: string;
}

/** A wallet shows what really came, so a transfer and that day's corrections to it are one line. */
function linesOf(movements: Movement[]): WalletLine[] {
  const transferOf = ({ id, kind, orderId, reference, correctedReference }: Movement) =>
    kind === 'refund' ? id : `${orderId} ${correctedReference || reference}`;
  const corrected = new Set(movements.filter(({ kind }) => kind === 'correction').map(transferOf));
  const lines = new Map<string, { movement: Movement; gain: Centavos }>();
  for (const movement of movements) {
    const key = corrected.has(transferOf(movement)) ? transferOf(movement) : movement.id;
    const line = lines.get(key) ?? { movement, gain: 0 };
    lines.set(key, { ...line, gain: line.gain + effectOn('account', movement) });
  }
  return [...lines.values()]
    .filter(({ gain }) => gain !== 0)
    .map((line) => ({ ...line, tick: `${line.movement.id} ${line.gain}` }));
}

/** Test payments reach no wallet, and so cannot be found in one. */
export const walletsToCheck = ({ wallets }: Closing) =>
  wallets
    .filter(({ provider }) => !isPretend(provider))
    .map((wallet) => ({ ...wallet, lines: linesOf(wallet.movements) }))
    .filter(({ lines }) => lines.length > 0);
