import { MAX_SPECIAL_HOURS } from '@food-delivery/contract';
import { comingSpecialHours, plainDate, type SpecialHours } from '@food-delivery/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { formatDateRange } from '../../../i18n/format-time';
import { Button } from '../../../ui/button';
import { DateRangeField } from '../../../ui/date-range-field';
import { IconButton } from '../../../ui/icon-button';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { describeDay } from '../../common/restaurant/hours-sheet';
import { DayHoursSheet } from './day-hours-sheet';

/** Holidays and other dates on which the weekly hours do not hold. */
export function SpecialHoursField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController<{ specialHours: SpecialHours[] }, 'specialHours'>({ name: 'specialHours' });
  const [editing, setEditing] = useState<{ draft: SpecialHours; original?: SpecialHours }>();
  const today = plainDate(DateTime.fromJSDate(serverNow()));
  const coming = comingSpecialHours(value, serverNow());
  const others = (one: SpecialHours | undefined) => coming.filter((other) => other !== one);

  function save(entry: SpecialHours) {
    const kept = others(editing?.original).filter(
      ({ from, to }) => from !== entry.from || to !== entry.to,
    );
    onChange([...kept, entry].sort((a, b) => a.from.localeCompare(b.from)));
    setEditing(undefined);
  }

  return (
    <Section title={t('setup.specialHours')} subtitle={t('setup.specialHoursHint')}>
      {coming.length > 0 && (
        <ListCard>
          {coming.map((entry) => {
            const label = formatDateRange(entry);
            return (
              <ListRow
                key={label}
                title={label}
                subtitle={describeDay(entry.spans, t)}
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
            value={editing.draft}
            onChange={(dates) => setEditing({ ...editing, draft: { ...editing.draft, ...dates } })}
          />
        </DayHoursSheet>
      )}
    </Section>
  );
}
