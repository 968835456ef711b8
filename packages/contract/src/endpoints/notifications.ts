import { defineEndpoints } from '../core/endpoint';
import { label, oneOf, shape } from '../core/fields';
import { LANGUAGES } from '../notice-wording';

export const notificationEndpoints = defineEndpoints({
  registerDevice: {
    summary: "Store this device's push token until the session ends",
    method: 'PUT',
    path: '/me/device',
    access: 'signed-in',
    body: shape({
      token: label(500),
      platform: oneOf(['ios', 'android', 'web']),
      language: oneOf(LANGUAGES).optional(),
    }),
  },
});
