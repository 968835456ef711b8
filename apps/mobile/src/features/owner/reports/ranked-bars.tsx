import { View } from 'react-native';
import { useMoney } from '../../../shell/use-money';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Subtitled } from '../../../ui/subtitled';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, stroke } from '../../../ui/tokens';

interface BarsProps {
  /** `share` is from 0 to 1. */
  rows: { key: string; label: string; detail: string; sales: number; share: number }[];
}

export function RankedBars({ title, rows }: BarsProps & { title: string }) {
  return (
    <Section title={title}>
      <Bars rows={rows} />
    </Section>
  );
}

export function Bars({ rows }: BarsProps) {
  const styles = useStyles();
  const money = useMoney();

  return (
    <Card gap="lg">
      {rows.map(({ key, label, detail, sales, share }) => (
        <Stack key={key} accessible gap="xs">
          <Row align="flex-start">
            <Subtitled subtitle={detail}>
              <Text variant="strong">{label}</Text>
            </Subtitled>
            <Text isTabular style={styles.amount}>
              {money(sales)}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${share * 100}%` }]} />
          </View>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  amount: { flexShrink: 0 },
  track: { borderRadius: radius.full, backgroundColor: colors.sunken },
  fill: { height: stroke.bar, borderRadius: radius.full, backgroundColor: tones.accent.solid },
}));
