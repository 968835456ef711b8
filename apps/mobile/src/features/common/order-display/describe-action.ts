import type { Order } from '@food-delivery/contract';
import type { TFunction } from 'i18next';
import type { en } from '../../../i18n/locales/en';

type Action = keyof (typeof en)['board']['action'];

export function describeAction(type: Action, { fulfilment, riderId }: Order, t: TFunction): string {
  if (fulfilment === 'pickup' && (type === 'deliver' || type === 'failDelivery'))
    return t(`pickup.action.${type}`);
  return t(type === 'assign' && riderId ? 'board.changeRider' : `board.action.${type}`);
}
