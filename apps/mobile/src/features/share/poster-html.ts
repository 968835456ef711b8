import type { Restaurant } from '@food-delivery/contract';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { renderSVG } from 'uqr';
import { brand } from '../../ui/brand';
import { PRINT_POLICY } from '../../ui/print-policy';

export const POSTER_WIDTH_MM = 210;

const STYLE = /* css */ `
  @page { margin: 14mm }
  body { margin: 0; color: #201812; background: #fff; font: 20pt/1.25 Inter, sans-serif; text-align: center; overflow-wrap: anywhere }
  main { padding: 12mm 10mm; border: 3mm solid ${brand.ground}; border-radius: 12mm; break-inside: avoid }
  h1, p { margin: 0 }
  h1 { font-size: 38pt; line-height: 1.1 }
  .call { margin: 6mm 0; color: ${brand.ground}; font-size: 30pt; font-weight: bold }
  svg { display: block; width: 105mm; max-width: 100%; margin: 0 auto }
  .link { margin: 4mm 0; font-weight: bold }
`;

export function posterHtml({ name, offersPickup }: Restaurant, url: string, t: TFunction): string {
  return /* html */ `<!doctype html>
<html>
<head><meta charset="utf-8">${PRINT_POLICY}<title>${escapeHtml(name)}</title><style>${STYLE}</style></head>
<body><main>
<h1>${escapeHtml(name)}</h1>
<p class="call">${escapeHtml(t('share.scan'))}</p>
${renderSVG(url, { ecc: 'M', border: 4 })}
<p class="link">${escapeHtml(url.replace(/^https:\/\//, ''))}</p>
<p>${escapeHtml(t(offersPickup ? 'share.posterWithPickup' : 'share.poster'))}</p>
</main></body>
</html>`;
}
