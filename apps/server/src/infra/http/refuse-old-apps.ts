import { API_LEVEL_HEADER, invalidField, OLDEST_API_LEVEL, problem } from '@food-delivery/contract';
import type { onRequestHookHandler } from 'fastify';

/** Before anything else, so that a refused request uses up neither its key nor its refresh token. */
export const refuseOldApps: onRequestHookHandler = ({ headers }, _reply, done) => {
  const level = headers[API_LEVEL_HEADER];
  if (level === undefined) done();
  else if (!/^\d+$/.test(String(level))) done(invalidField(API_LEVEL_HEADER, 'whole-number'));
  else done(Number(level) < OLDEST_API_LEVEL ? problem('app-too-old') : undefined);
};
