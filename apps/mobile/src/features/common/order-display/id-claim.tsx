import type { Order } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

const TONES = { pending: 'info', confirmed: 'success', missing: 'warning' } as const;

/** Who claims the senior or PWD discount, and for which portions. */
export function IdClaim({ order: { idDiscount, lines } }: { order: Order }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (!idDiscount) return null;
  const { type, name, number, check, portions } = idDiscount;
  const tone = TONES[check];

  return (
    <Stack
      accessible
      gap="none"
      padding="md"
      style={{ backgroundColor: tones[tone].soft, borderRadius: radius.md }}
    >
      <Text variant="label" tone={tone}>
        {t(`idDiscount.check.${check}`, { type: t(`idDiscount.type.${type}`) })}
      </Text>
      {name ? (
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="strong">{name}</Text>
          {number ? <Text variant="strong">{number}</Text> : null}
        </Row>
      ) : null}
      {portions.map(({ lineIndex, qty, sharedBy }) => (
        <Text key={lineIndex} variant="small">
          {t(sharedBy > 1 ? 'idDiscount.sharedPortion' : 'idDiscount.portion', {
            qty,
            ordered: lines[lineIndex]?.qty ?? 0,
            name: lines[lineIndex]?.name ?? '',
            sharedBy,
          })}
        </Text>
      ))}
    </Stack>
  );
}
