import type { ServerInfo } from '@food-delivery/contract';
import type { Services } from '../../infra/services';

export function describeServer({ installation, config, notifier, isDemo }: Services): ServerInfo {
  return {
    country: installation.country,
    currency: installation.currency,
    payments: config.PAYMENTS,
    canSendMail: notifier.sendMail !== undefined,
    canPush: config.PUSH === 'expo',
    operator: config.OPERATOR ?? '',
    isDemo,
    publicUrl: config.PUBLIC_URL,
  };
}
