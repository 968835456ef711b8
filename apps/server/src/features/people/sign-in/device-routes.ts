import { notificationEndpoints } from '@food-delivery/contract';
import { implement } from '../../../infra/http/routes';
import { transact } from '../../../infra/transaction';
import { saveDeviceToken } from '../../notifications';
import { lockUser } from '../accounts/user-store';

export const notificationRoutes = implement(notificationEndpoints, {
  registerDevice: ({ caller, body }, services) =>
    transact(services, async ({ db }) => {
      await lockUser(db, caller.id);
      await saveDeviceToken(db, {
        ...body,
        language: body.language ?? 'en',
        userId: caller.id,
        sessionId: caller.sessionId,
      });
    }),
});
