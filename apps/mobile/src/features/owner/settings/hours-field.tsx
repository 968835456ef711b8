import { isSameValue } from '@food-delivery/contract';
import { everyDay, type Weekday, WEEKDAYS, type WeeklyHours } from '@food-delivery/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorOf } from '../../../forms/error-of';
import { FieldSpot } from '../../../forms/field-spot';
import { Checkbox } from '../../../ui/checkbox';
import { FieldError } from '../../../ui/field-error';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { describeDay } from '../../common/restaurant/hours-sheet';
import { DayHoursSheet } from './day-hours-sheet';

export function HoursField() {
  const { t } = useTranslation();
  const controller = useController<{ hours: WeeklyHours }, 'hours'>({ name: 'hours' });
  const { ref, value: hours, onChange } = controller.field;
  const [editing, setEditing] = useState<Weekday>();
  const [isForEveryDay, setIsForEveryDay] = useState(false);
  const describeNewer = (newer: WeeklyHours) =>
    WEEKDAYS.filter((day) => !isSameValue(newer[day], hours[day]))
      .map((day) => `${t(`restaurant.weekday.${day}`)} ${describeDay(newer[day], t)}`)
      .join('; ');

  return (
    <Section title={t('setup.hours')}>
      <FieldError message={errorOf(controller, describeNewer)} />
      <FieldSpot fieldRef={ref}>
        <ListCard>
          {WEEKDAYS.map((day) => (
            <ListRow
              key={day}
              title={t(`restaurant.weekday.${day}`)}
              value={describeDay(hours[day], t)}
              onPress={() => {
                setIsForEveryDay(false);
                setEditing(day);
              }}
            />
          ))}
        </ListCard>
      </FieldSpot>
      {editing && (
        <DayHoursSheet
          title={t(`restaurant.weekday.${editing}`)}
          spans={hours[editing]}
          onClose={() => setEditing(undefined)}
          onDone={(spans) => {
            onChange(isForEveryDay ? everyDay(spans) : { ...hours, [editing]: spans });
            setEditing(undefined);
          }}
        >
          <Checkbox
            label={t('setup.everyDay')}
            isChecked={isForEveryDay}
            onChange={setIsForEveryDay}
          />
        </DayHoursSheet>
      )}
    </Section>
  );
}
