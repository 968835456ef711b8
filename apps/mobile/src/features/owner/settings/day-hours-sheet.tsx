import { MAX_SPANS_A_DAY } from '@food-delivery/contract';
import { ALL_DAY, type HoursSpan, isAllDay, parseTimeOfDay } from '@food-delivery/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeOfDay } from '../../../i18n/format-time';
import { Button } from '../../../ui/button';
import { RadioGroup } from '../../../ui/radio-group';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { TextField } from '../../../ui/text-field';

const MODES = ['closed', 'allDay', 'timed'] as const;
type Mode = (typeof MODES)[number];

export const USUAL_SPAN = { open: '09:00', close: '21:00' };

const asTyped = ({ open, close }: HoursSpan) => ({
  open: formatTimeOfDay(open),
  close: formatTimeOfDay(close),
});
const read = ({ open, close }: HoursSpan) => ({
  open: parseTimeOfDay(open) ?? '',
  close: parseTimeOfDay(close) ?? '',
});
const isValid = ({ open, close }: HoursSpan) => open !== '' && close !== '' && open !== close;

function modeOf(spans: HoursSpan[]): Mode {
  if (spans.length === 0) return 'closed';
  return spans.some(isAllDay) ? 'allDay' : 'timed';
}

interface DayHoursSheetProps {
  title: string;
  spans: HoursSpan[];
  onDone: (spans: HoursSpan[]) => void;
  onClose: () => void;
  /** Says which days these hours are for. */
  children: ReactNode;
}

export function DayHoursSheet({ title, spans, onDone, onClose, children }: DayHoursSheetProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState(modeOf(spans));
  const [typed, setTyped] = useState((mode === 'timed' ? spans : [USUAL_SPAN]).map(asTyped));

  const result = { closed: [], allDay: [ALL_DAY], timed: typed.map(read) }[mode];
  const done = (
    <Button
      size="large"
      label={t('common.done')}
      isDisabled={!result.every(isValid)}
      onPress={() => onDone(result)}
    />
  );

  return (
    <Sheet title={title} isOpen onClose={onClose} footer={done}>
      {children}
      <RadioGroup
        label={title}
        options={MODES.map((value) => ({ value, label: t(`setup.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'timed' && (
        <>
          {typed.map((span, index) => (
            <Stack key={index} gap="none">
              <SpanFields
                typed={span}
                onChange={(next) => setTyped(typed.map((other) => (other === span ? next : other)))}
              />
              {index > 0 && (
                <Button
                  variant="quiet"
                  label={t('setup.removeSpan')}
                  onPress={() => setTyped(typed.filter((other) => other !== span))}
                />
              )}
            </Stack>
          ))}
          {typed.length < MAX_SPANS_A_DAY && (
            <Button
              variant="secondary"
              icon={Plus}
              label={t('setup.addSpan')}
              onPress={() => setTyped([...typed, { open: '', close: '' }])}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

/** Each box says how it was understood, so that "5" is never silently the wrong five o'clock. */
function SpanFields({
  typed,
  onChange,
}: {
  typed: HoursSpan;
  onChange: (typed: HoursSpan) => void;
}) {
  const { t } = useTranslation();
  const span = read(typed);

  function noteOn(end: keyof HoursSpan) {
    if (!span[end]) return { [typed[end] ? 'error' : 'hint']: t('errors.field.invalid-time') };
    if (end === 'close' && span.close === span.open) return { error: t('errors.field.empty-span') };
    const time = formatTimeOfDay(span[end]);
    if (end === 'close' && span.close < span.open) return { hint: t('setup.nextDay', { time }) };
    return time === typed[end] ? {} : { hint: time };
  }

  return (
    <Row gap="md" align="flex-start">
      {(['open', 'close'] as const).map((end) => (
        <Stack key={end} fills>
          <TextField
            {...noteOn(end)}
            label={t(`setup.${end}s`)}
            value={typed[end]}
            autoCorrect={false}
            onChangeText={(text) => onChange({ ...typed, [end]: text })}
          />
        </Stack>
      ))}
    </Row>
  );
}
