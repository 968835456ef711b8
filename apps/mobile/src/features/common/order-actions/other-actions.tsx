import type { Order } from '@food-delivery/contract';
import { canCommand } from '@food-delivery/domain';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import CircleX from 'lucide-react-native/icons/circle-x';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { actorOf } from '../../../data/sight';
import { useUser } from '../../../data/session-state';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { describeAction } from '../order-display/describe-action';
import { act, askAbout } from './order-sheet';
import { PrintTicket } from './print-ticket';

const DELAYS = [5, 10, 15];

const ASKED = [
  { type: 'assign', icon: Bike, tone: 'neutral' },
  { type: 'failDelivery', icon: PackageX, tone: 'danger' },
  { type: 'callOff', icon: CircleX, tone: 'danger' },
  { type: 'void', icon: Ban, tone: 'danger' },
] as const;

/** What can be done to an order besides its next step. */
export function OtherActions({ order, except }: { order: Order; except?: 'assign' }) {
  const { t } = useTranslation();
  const actor = actorOf(order, useUser());
  const asked = ASKED.filter(({ type }) => type !== except && canCommand(order, type, actor));

  return (
    <>
      {canCommand(order, 'delay', actor) && (
        <Field label={t('board.delay')} hint={t('board.delayHint')}>
          <Row>
            {DELAYS.map((minutes) => (
              <Stack key={minutes} fills>
                <Button
                  variant="secondary"
                  label={t('rush.plusMinutes', { count: minutes })}
                  aria-label={t('board.delayBy', { count: minutes })}
                  onPress={() => act(order, { type: 'delay', minutes })}
                />
              </Stack>
            ))}
          </Row>
        </Field>
      )}
      <PrintTicket order={order} />
      {asked.length > 0 && (
        <ListCard>
          {asked.map(({ type, icon, tone }) => (
            <ListRow
              key={type}
              icon={icon}
              tone={tone}
              title={describeAction(type, order, t)}
              onPress={() => askAbout(order, type)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
