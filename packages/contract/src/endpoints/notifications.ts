import { label, oneOf, shape } from '@food-delivery/domain/fields';
import { defineEndpoints } from '../core/endpoint';
import { LANGUAGES } from '../notice-wording';

export const notificationEndpoints = defineEndpoints({
  registerDevice: {
    summary: "Store this device's push token until the session ends",
    method: 'PUT',
    path: '/me/device',
    touches: [],
    access: 'signed-in',
    body: shape({
      token: label(500),
      platform: oneOf(['ios', 'android', 'web']),
      language: oneOf(LANGUAGES).optional(),
    }),
  },
});
