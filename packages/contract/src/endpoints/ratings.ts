import { integer, shape, text } from '@food-delivery/domain/fields';
import { defineEndpoints } from '../core/endpoint';
import { command } from './order-command';

export const MAX_STARS = 5;

export const ratingInput = shape({ stars: integer(1, MAX_STARS), comment: text(500).default('') });

export const ratingEndpoints = defineEndpoints({
  rateOrder: {
    ...command('rate', 'Rate a delivered order, once. Only the restaurant reads the comment'),
    body: ratingInput,
  },
});
