import { formatAmount, parseMoney } from '@food-delivery/domain';
import type { FileGroup } from './reading';

// A dish's options in one cell, a group to a line: `Add-ons (pick 0-2): Egg +15.00 | Atchara`.

const GROUP = /^((?:\\.|[^\\:])+?)\s*\(pick (\d+)(?:\s*(?:-|–|to)\s*(\d+))?\)\s*:(.+)$/i;
const CHOICE = /(?:\\.|[^|])+/g;
const PRICED = /^(.*\S)\s+([+\-−]\s?(?:\p{Sc}|PHP|P)?\s?[\d.,]+)$/iu;

const escape = (name: string) => name.replace(/[\\|:]/g, '\\$&');
const unescape = (name: string) => name.replace(/\\(.)/g, '$1').replace(/\s+/g, ' ').trim();

function formatChoice({ name, priceDelta }: FileGroup['choices'][number]) {
  // A name such as "Buy 1 +1" needs a price after it, or its end would be read as one.
  if (priceDelta === 0 && !PRICED.test(name)) return escape(name);
  return `${escape(name)} ${priceDelta < 0 ? '' : '+'}${formatAmount(priceDelta)}`;
}

function formatGroup({ name, minPick, maxPick, choices }: FileGroup) {
  const picks = minPick === maxPick ? minPick : `${minPick}-${maxPick}`;
  return `${escape(name)} (pick ${picks}): ${choices.map(formatChoice).join(' | ')}`;
}

export const formatOptions = (groups: FileGroup[]) => groups.map(formatGroup).join('\n');

/** Null for a line that is not a group. */
export function parseGroup(line: string, currency: string): FileGroup | null {
  const [, name, min, max = min, list = ''] = GROUP.exec(line.trim()) ?? [];
  if (!name) return null;

  const choices = [];
  for (const text of list.match(CHOICE) ?? []) {
    const [, choice = text, amount = '0'] = PRICED.exec(text.trim()) ?? [];
    const priceDelta = parseMoney(amount, currency);
    if (priceDelta === null) return null;
    choices.push({ name: unescape(choice), priceDelta });
  }
  return { name: unescape(name), minPick: Number(min), maxPick: Number(max), choices };
}
