import type { Restaurant } from '@food-delivery/contract';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { renderSVG } from 'uqr';
import { brand } from '../../../ui/brand';
import { PRINT_POLICY } from '../../../ui/print-policy';

export const POSTER_WIDTH_MM = 210;

/** As large as lets the poster stay on one sheet, A4 or Letter. */
const nameSizePt = ({ length }: string) => Math.min(54, Math.round(210 / Math.sqrt(length)));

// Colour is in borders and text, since browsers leave backgrounds out when they print.
const STYLE = /* css */ `
  @page { margin: 12mm }
  body { margin: 0; color: #201812; background: #fff; font: 18pt/1.25 Inter, sans-serif; text-align: center; overflow-wrap: anywhere }
  main { box-sizing: border-box; min-height: 250mm; display: flex; flex-direction: column; justify-content: space-evenly;
    padding: 4mm 8mm; border: 3mm solid ${brand.ground}; border-radius: 12mm; break-inside: avoid }
  h1, p { margin: 0 }
  h1 { line-height: 1.1; text-wrap: balance }
  .call { color: ${brand.ground}; font-size: 34pt; line-height: 1.1; font-weight: bold }
  svg { display: block; width: 120mm; max-width: 100%; margin: 0 auto }
  .link { font-size: 15pt; font-weight: bold }
`;

export function posterHtml({ name, offersPickup }: Restaurant, url: string, t: TFunction): string {
  return /* html */ `<!doctype html>
<html>
<head><meta charset="utf-8">${PRINT_POLICY}<title>${escapeHtml(name)}</title><style>${STYLE}</style></head>
<body><main>
<h1 style="font-size: ${nameSizePt(name)}pt">${escapeHtml(name)}</h1>
<div>
<p class="call">${escapeHtml(t('share.scan'))}</p>
${renderSVG(url, { ecc: 'M', border: 4 })}
<p class="link">${escapeHtml(url.replace(/^https:\/\//, ''))}</p>
</div>
<p>${escapeHtml(t(offersPickup ? 'share.posterWithPickup' : 'share.poster'))}</p>
</main></body>
</html>`;
}
