import type { Order } from '@food-delivery/contract';
import { ORDER_COMMANDS } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormNumberField } from '../../../forms/form-number-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { IdClaim } from '../order-display/id-claim';
import { act, closeOrderSheet } from './order-sheet';
import { useUsualMinutes } from './use-usual-minutes';

const COMMON_MINUTES = [10, 15, 20, 30, 45, 60];

export function AcceptSheet({ order }: { order: Order }) {
  const { t } = useTranslation();
  const accept = (prepMinutes: number) => act(order, { type: 'accept', prepMinutes });
  const usual = useUsualMinutes(order.restaurantId);
  const choices = [...new Set([...COMMON_MINUTES, usual])].sort((a, b) => a - b);

  return (
    <Sheet
      title={t('board.acceptTitle', { number: order.number })}
      isOpen
      onClose={closeOrderSheet}
    >
      {/* On a long order, the card's own copy may be out of view. */}
      <IdClaim order={order} />
      <Text variant="large">{t('board.prepQuestion')}</Text>
      <Row wraps>
        {choices.map((minutes) => (
          <View key={minutes} style={styles.choice}>
            <Button
              size="large"
              variant={minutes === usual ? 'primary' : 'secondary'}
              label={t('common.minutes', { count: minutes })}
              onPress={() => accept(minutes)}
            />
          </View>
        ))}
      </Row>
      <OtherMinutes onAccept={accept} />
    </Sheet>
  );
}

/** A form draws itself twice as it opens, so it is kept apart from the buttons. */
function OtherMinutes({ onAccept }: { onAccept: (prepMinutes: number) => void }) {
  const { t } = useTranslation();
  const { control, submitWith } = useContractForm(ORDER_COMMANDS.accept.route.body, {});
  const submit = submitWith(({ prepMinutes }) => onAccept(prepMinutes));

  return (
    <Row align="flex-end">
      <Stack fills>
        <FormNumberField
          control={control}
          name="prepMinutes"
          label={t('board.otherMinutes')}
          inputMode="numeric"
          onSubmitEditing={submit}
        />
      </Stack>
      <Button variant="secondary" label={t('board.action.accept')} onPress={submit} />
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '40%' } });
