import { DIRECTION_OVERRIDES } from '@food-delivery/contract';
import { compile } from 'html-to-text';
import { unguardFormulas } from '../../../../infra/formula-guard';

const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;
const INVISIBLE = /[\u200b\u2060\ufeff]/g;
/** Narrow enough to leave "I <3 adobo" and "Sisig <spicy>" alone. */
const HTML = /<\/[a-z]\w*>|<(br|hr|p|li|img|script)\b[^<>]*>|&(#\d+|#x[\da-f]+|[a-z]{2,8});/i;

const block = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { ...block, itemPrefix: '• ' } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['p', 'div', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
      options: block,
    })),
  ],
});

/** A cell of this product's own export, whose text is exactly what the owner typed. */
export const exactText = (cell: string) =>
  unguardFormulas(cell).replace(UNSTORABLE, '').replace(DIRECTION_OVERRIDES, '').normalize().trim();

export function plainText(cell: string): string {
  const text = HTML.test(cell) ? htmlToText(cell).replace(/\s*\n\s*/g, '\n') : cell;
  return exactText(text.replace(INVISIBLE, '').replaceAll('\u00a0', ' '));
}

export const collapse = (text: string) => text.replace(/\s+/g, ' ');

export const oneLine = (cell: string) => collapse(plainText(cell));
