import type { Report } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHour } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { pictureSize, space, stroke } from '../../../ui/tokens';

const LABELLED_HOURS = [0, 6, 12, 18];

export function HourlyChart({ hours }: { hours: Report['salesByHour'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const peak = hours.reduce((best, hour) => (hour.sales > best.sales ? hour : best));
  const describe = ({ hour, sales }: typeof peak) => ({
    hour: formatHour(hour),
    amount: money(sales),
  });

  return (
    <Section title={t('reports.byHour')} subtitle={t('reports.busiest', describe(peak))}>
      <Card gap="xs">
        <View style={styles.plot}>
          <Text variant="caption" tone="muted" isTabular aria-hidden style={styles.scale}>
            {money(peak.sales)}
          </Text>
          {hours.map((hour) =>
            hour.sales === 0 ? (
              <View key={hour.hour} style={styles.slot} />
            ) : (
              <View
                key={hour.hour}
                accessible
                role="img"
                aria-label={t('reports.hourBar', describe(hour))}
                style={[
                  styles.slot,
                  styles.bar,
                  hour === peak && styles.peak,
                  { height: `${(hour.sales / peak.sales) * 100}%` },
                ]}
              />
            ),
          )}
        </View>
        <Row gap="none" aria-hidden>
          {LABELLED_HOURS.map((hour) => (
            <Text key={hour} variant="caption" tone="muted" style={styles.slot}>
              {formatHour(hour)}
            </Text>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  plot: {
    height: pictureSize.lg * 2,
    marginTop: space.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: stroke.thick,
    borderTopWidth: stroke.thin,
    borderBottomWidth: stroke.thin,
    borderTopColor: colors.line,
    borderBottomColor: colors.edge,
  },
  scale: { position: 'absolute', bottom: '100%', left: 0 },
  slot: { flex: 1 },
  bar: {
    minHeight: stroke.thick,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: tones.accent.solid,
    opacity: 0.6,
  },
  peak: { opacity: 1 },
}));
