import { PAYMENT_PROVIDERS } from '@food-delivery/domain';
import { oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

const serverInfo = shape({
  country: out.text,
  currency: out.text,
  /** How online payments are taken. */
  payments: oneOf(PAYMENT_PROVIDERS),
  canSendMail: out.flag,
  canPush: out.flag,
  /** Who runs this server, and how to reach them. Empty if they have not said. */
  operator: out.text,
  isDemo: out.flag,
  /** Where people reach this server, for links that they pass on. */
  publicUrl: out.text,
});
export type ServerInfo = InferType<typeof serverInfo>;

export const systemEndpoints = defineEndpoints({
  getHealth: {
    summary: 'Whether the server and its database answer',
    method: 'GET',
    path: '/healthz',
    access: 'anyone',
    output: shape({ status: oneOf(['ok']) }),
  },
  getReadiness: {
    summary: 'Whether a load balancer should send requests here; a 503 if not',
    method: 'GET',
    path: '/readyz',
    access: 'anyone',
    output: shape({ status: oneOf(['ok']) }),
  },
  getServerInfo: {
    summary: 'What the app needs to know about this server',
    method: 'GET',
    path: '/info',
    access: 'anyone',
    output: serverInfo,
  },
});
