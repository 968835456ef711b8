import {
  type ItemInput,
  MAX_CHOICES,
  MAX_GROUPS,
  type OptionGroupInput,
} from '@food-delivery/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  type FieldError as FieldErrorState,
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorOf } from '../../../forms/error-of';
import { FormMoneyField, FormNumberField } from '../../../forms/form-number-field';
import { FormTextField } from '../../../forms/form-text-field';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FieldError } from '../../../ui/field-error';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { SwitchRow } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { MoveButtons } from './move-buttons';

const NEW_CHOICE = { name: '', priceDelta: 0 };
const NEW_GROUP = { name: '', required: false, minPick: 0, maxPick: 1, choices: [NEW_CHOICE] };

export function OptionGroupsField() {
  const { t } = useTranslation();
  // A key of another name, so that each group and choice keeps its own `id`.
  const { fields, append, remove, move } = useFieldArray<ItemInput, 'optionGroups', 'key'>({
    name: 'optionGroups',
    keyName: 'key',
  });

  return (
    <Section title={t('menu.options')} subtitle={t('menu.optionsHint')}>
      <NewerOptions />
      {fields.map(({ key, name }, index) => (
        <GroupFields key={key} index={index}>
          <Button variant="quiet" label={t('menu.removeGroup')} onPress={() => remove(index)} />
          <MoveButtons
            name={name}
            index={index}
            count={fields.length}
            onMove={(step) => move(index, index + step)}
          />
        </GroupFields>
      ))}
      {fields.length < MAX_GROUPS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('menu.addGroup')}
          onPress={() => append(NEW_GROUP)}
        />
      )}
    </Section>
  );
}

/** The options as they are stored, once someone else has added, removed or moved some too. */
function NewerOptions() {
  const money = useMoney();
  const name = 'optionGroups';
  const formState = useFormState<ItemInput>({ name });
  const error = formState.errors[name] as FieldErrorState | undefined;
  const describe = ({ name: group, choices }: OptionGroupInput) =>
    `${group} (${choices.map((choice) => `${choice.name} ${money(choice.priceDelta)}`).join(', ')})`;
  const message = errorOf(
    { field: { name }, fieldState: { error }, formState },
    (groups: OptionGroupInput[]) => groups.map(describe).join('; '),
  );
  return <FieldError message={message} />;
}

function GroupFields({ index, children }: { index: number; children: ReactNode }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ItemInput>();
  const path = `optionGroups.${index}` as const;
  const isRequired = useWatch({ control, name: `${path}.required` });
  const {
    fields: choices,
    append,
    remove,
  } = useFieldArray({ control, name: `${path}.choices`, keyName: 'key' });

  function setRequired(required: boolean) {
    setValue(`${path}.required`, required, { shouldDirty: true });
    setValue(`${path}.minPick`, Number(required));
  }

  return (
    <Card>
      <FormTextField name={`${path}.name`} label={t('menu.groupName')} />
      <SwitchRow label={t('menu.required')} isChecked={isRequired} onChange={setRequired} />
      <Row gap="md" align="flex-start">
        {(isRequired ? (['minPick', 'maxPick'] as const) : (['maxPick'] as const)).map((limit) => (
          <Stack key={limit} fills>
            <FormNumberField
              name={`${path}.${limit}`}
              label={t(`menu.${limit}`)}
              inputMode="numeric"
            />
          </Stack>
        ))}
      </Row>
      {choices.map(({ key }, at) => {
        const label = t('menu.choice', { number: at + 1 });
        return (
          <Row key={key} gap="xs" align="flex-end">
            <Stack fills>
              <FormTextField name={`${path}.choices.${at}.name`} label={label} />
            </Stack>
            <Stack style={styles.price}>
              {/* A phone's number pad has no minus sign. */}
              <FormMoneyField
                name={`${path}.choices.${at}.priceDelta`}
                label={t('menu.priceDelta')}
                inputMode="text"
                whenEmpty={0}
              />
            </Stack>
            <IconButton
              icon={X}
              isCommitting
              label={t('common.removeNamed', { label })}
              isDisabled={choices.length === 1}
              onPress={() => remove(at)}
            />
          </Row>
        );
      })}
      <Text variant="small" tone="muted">
        {t('menu.priceDeltaHint')}
      </Text>
      {choices.length < MAX_CHOICES && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('menu.addChoice')}
          onPress={() => append(NEW_CHOICE)}
        />
      )}
      <Row justify="space-between">{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({ price: { width: '32%' } });
