import { MAX_SPECIAL_HOURS } from '@food-delivery/contract';
import {
  closingAfterMidnight,
  comingSpecialHours,
  type Schedule,
  type SpecialHours,
} from '@food-delivery/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { errorOf } from '../../../forms/error-of';
import { FieldSpot } from '../../../forms/field-spot';
import { formatDateRange, formatTimeOfDay } from '../../../i18n/format-time';
import { Button } from '../../../ui/button';
import { DateRangeField } from '../../../ui/date-range-field';
import { FieldError } from '../../../ui/field-error';
import { IconButton } from '../../../ui/icon-button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { describeDay } from '../../common/restaurant/hours-sheet';
import { dayIn } from '../../common/restaurant/restaurant-days';
import { DayHoursSheet } from './day-hours-sheet';

/** Holidays and other dates on which the weekly hours do not hold. */
export function SpecialHoursField() {
  const { t } = useTranslation();
  const controller = useController<Schedule, 'specialHours'>({ name: 'specialHours' });
  const { ref, value, onChange } = controller.field;
  const [hours, timezone] = useWatch<Schedule, ['hours', 'timezone']>({
    name: ['hours', 'timezone'],
  });
  const [editing, setEditing] = useState<{ draft: SpecialHours; original?: SpecialHours }>();
  const today = dayIn(timezone, serverNow().toISOString());
  const coming = comingSpecialHours(value, serverNow());
  const others = (one: SpecialHours | undefined) => coming.filter((other) => other !== one);

  /** A date's hours do not cut short the evening before it, which an owner would not guess. */
  function nightBefore({ from }: SpecialHours, original: SpecialHours | undefined) {
    const time = closingAfterMidnight({ hours, specialHours: others(original) }, from);
    return time ? t('setup.nightBefore', { time: formatTimeOfDay(time) }) : undefined;
  }

  const describeNewer = (newer: SpecialHours[]) =>
    newer.map((entry) => `${formatDateRange(entry)} ${describeDay(entry.spans, t)}`).join('; ');

  function save(entry: SpecialHours) {
    const kept = others(editing?.original).filter(
      ({ from, to }) => from !== entry.from || to !== entry.to,
    );
    onChange([...kept, entry].sort((a, b) => a.from.localeCompare(b.from)));
    setEditing(undefined);
  }

  return (
    <FieldSpot fieldRef={ref}>
      <Section title={t('setup.specialHours')} subtitle={t('setup.specialHoursHint')}>
        <FieldError message={errorOf(controller, describeNewer)} />
        {coming.length > 0 && (
          <ListCard>
            {coming.map((entry) => {
              const label = formatDateRange(entry);
              return (
                <ListRow
                  key={label}
                  title={label}
                  subtitle={[describeDay(entry.spans, t), nightBefore(entry, entry) ?? []]
                    .flat()
                    .join('\n')}
                  trailing={
                    <Row gap="none">
                      <IconButton
                        icon={Pencil}
                        label={t('checkout.editNamed', { name: label })}
                        onPress={() => setEditing({ draft: entry, original: entry })}
                      />
                      <IconButton
                        icon={Trash}
                        isCommitting
                        label={t('common.removeNamed', { label })}
                        onPress={() => onChange(others(entry))}
                      />
                    </Row>
                  }
                />
              );
            })}
          </ListCard>
        )}
        {coming.length < MAX_SPECIAL_HOURS && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('setup.addSpecialHours')}
            onPress={() => setEditing({ draft: { from: today, to: today, spans: [] } })}
          />
        )}
        {editing && (
          <DayHoursSheet
            title={t('setup.specialHours')}
            spans={editing.draft.spans}
            onClose={() => setEditing(undefined)}
            onDone={(spans) => save({ ...editing.draft, spans })}
          >
            <DateRangeField
              label={t('reports.dates')}
              hint={nightBefore(editing.draft, editing.original)}
              value={editing.draft}
              onChange={(dates) =>
                setEditing({ ...editing, draft: { ...editing.draft, ...dates } })
              }
            />
          </DayHoursSheet>
        )}
      </Section>
    </FieldSpot>
  );
}
