import type { Order } from '@food-delivery/contract';
import { canCommand, ORDER_COMMANDS } from '@food-delivery/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { storeOrder } from '../../../data/order-cache';
import { actorOf } from '../../../data/sight';
import { useUser } from '../../../data/session-state';
import { FormTextField } from '../../../forms/form-text-field';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { randomId } from '../../../platform/random-id';
import { Card } from '../../../ui/card';
import { StarPicker } from '../../../ui/stars';
import { Text } from '../../../ui/text';
import { GivenRating } from '../../common/restaurant/rating-views';

/** Asks once the food has arrived, and afterwards shows what was said. */
export function RatingCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const actor = actorOf(order, useUser());
  const form = useContractForm(ORDER_COMMANDS.rate.route.body, { stars: 0, comment: '' });
  const stars = useWatch({ control: form.control, name: 'stars' });
  const submit = form.submitWith(async (body) => {
    storeOrder(
      await api.rateOrder({ params: { orderId: order.id }, idempotencyKey: randomId(), body }),
    );
  });

  if (order.rating)
    return (
      <Card>
        <Text variant="heading">{t('ratings.thanks')}</Text>
        <GivenRating rating={order.rating} />
      </Card>
    );
  if (!canCommand(order, 'rate', actor)) return null;
  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {t('ratings.question')}
      </Text>
      <StarPicker
        label={t('ratings.question')}
        value={stars}
        onChange={(value) => form.setValue('stars', value)}
      />
      {stars > 0 && (
        <ShortForm form={form} label={t('ratings.send')} onSubmit={submit}>
          <FormTextField
            name="comment"
            label={t('ratings.comment')}
            hint={t('ratings.commentHint')}
            multiline
          />
        </ShortForm>
      )}
    </Card>
  );
}
