import path from 'node:path';
import type { Menu, ServerInfo } from '@food-delivery/contract';
import { formatMoney, isOrderable } from '@food-delivery/domain';
import escapeHtml from 'escape-html';
import { PREVIEW_SIZE } from './preview-picture';

/** Enough to fill a few screens for the moments before the app's script has arrived. */
const DISHES_SHOWN = 30;

const STYLE = /* css */ `
  #first-look { flex: 1; overflow: auto; padding: 16px; padding: 16px max(16px, 50% - 340px); font: 16px/22px Inter, system-ui, sans-serif }
  #first-look h1, #first-look h2 { margin: 16px 0 4px; font-size: 24px; line-height: 30px }
  #first-look p { margin: 0; opacity: 0.7; font-size: 14px }
  #first-look label { display: block; margin-top: 12px; padding: 12px; border: 1px solid #8883; border-radius: 20px; overflow-wrap: anywhere }
  #first-look label:has(:checked) { border-color: currentColor; background: #8882 }
  #first-look b { display: flex; justify-content: space-between; gap: 12px; font-weight: 600 }
  #first-look b span { flex: none }
`;

interface LinkPage {
  menu: Menu;
  info: ServerInfo;
  /** The menu as the API sends it, which saves the app from asking. */
  menuJson: string;
}

function previewTags({ menu: { restaurant }, info: { publicUrl, currency } }: LinkPage): string {
  const { name, slug, cuisine, addressLine, deliveryFee, offersPickup, coverUrl, logoUrl } =
    restaurant;
  const url = `${publicUrl}/r/${slug}`;
  const delivery =
    deliveryFee === 0 ? 'Free delivery' : `Delivery ${formatMoney(deliveryFee, currency)}`;
  const photo = coverUrl ?? logoUrl;
  const tags = {
    type: 'website',
    site_name: 'Food Delivery',
    title: name,
    description: [cuisine, offersPickup ? `${delivery}, or pickup` : delivery, addressLine].join(
      ' · ',
    ),
    url,
    // The photo's name makes a new address for a new picture, since Facebook keeps the old for weeks.
    image: photo
      ? `${url}/preview.jpg?of=${path.posix.basename(photo, '.webp')}`
      : `${publicUrl}/app/icons/icon-512.png`,
    'image:width': photo ? PREVIEW_SIZE.width : 512,
    'image:height': photo ? PREVIEW_SIZE.height : 512,
  };
  const metas = Object.entries(tags).map(
    ([key, value]) => `<meta property="og:${key}" content="${escapeHtml(String(value))}">`,
  );
  return [
    `<title>${escapeHtml(name)}</title>`,
    ...metas,
    '<meta name="twitter:card" content="summary_large_image">',
  ].join('');
}

/** Each dish is a hidden radio button, which holds a tap until the app can open that dish. */
function firstLook({ menu: { restaurant, categories }, info: { currency } }: LinkPage): string {
  let room = DISHES_SHOWN;
  const sections = categories.map(({ name, items }) => {
    const shown = items.filter(isOrderable).slice(0, room);
    room -= shown.length;
    const dishes = shown.map(
      (item) =>
        `<article><label><input type="radio" name="dish" value="${item.id}" autocomplete="off" hidden><b>${escapeHtml(item.name)}<span>${escapeHtml(formatMoney(item.price, currency))}</span></b><p>${escapeHtml(item.description)}</p></label></article>`,
    );
    return shown.length > 0 ? `<h2>${escapeHtml(name)}</h2>${dishes.join('')}` : '';
  });
  const dialled = restaurant.phone.replace(/[^+\d]/g, '');
  const call = `<h2 class="if-too-old"><a href="tel:${dialled}">${escapeHtml(restaurant.phone)}</a></h2>`;
  return `<main id="first-look"><h1>${escapeHtml(restaurant.name)}</h1><p>${escapeHtml(restaurant.cuisine)}</p>${call}${sections.join('')}</main>`;
}

/** The web app's own page, with a preview for chat apps and a menu that can be read at once. */
export function linkPage(appPage: string, page: LinkPage): string {
  // No "<" may stand in a script element, where it could end the element early.
  const data = `{"info":${JSON.stringify(page.info)},"menu":${page.menuJson}}`.replaceAll(
    '<',
    '\\u003c',
  );
  // The replacements are functions, or a "$&" in a dish's name would be read as a pattern.
  return appPage
    .replace(
      '<div id="root"></div>',
      () =>
        `<div id="root">${firstLook(page)}</div><script id="page-data" type="application/json">${data}</script>`,
    )
    .replace(/<title>.*?<\/title>/, () => `${previewTags(page)}<style>${STYLE}</style>`);
}
