import type { notifications as english } from '../en/notifications';
import type { Translation } from './translation';

export const notifications: Translation<typeof english> = {
  newOrderChannel: 'Mga bagong order',
  statusChannel: 'Mga update sa order',

  ask: 'Makatanggap ng alert kapag may update sa order.',
  allow: 'Payagan',
  inAppBrowser:
    'Hindi makakapag-alert ang browser na ito. Iwanang bukas ang page para makita ang update sa order.',
  blocked:
    'Naka-block ang mga notification, kaya baka may order kang hindi mapansin. Payagan ang mga ito sa settings ng device.',
};
