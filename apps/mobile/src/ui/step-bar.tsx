import type { OrderStatus } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { Row } from './row';
import { useTheme } from './theme';
import { radius, stroke } from './tokens';

interface StepBarProps {
  steps: readonly OrderStatus[];
  status: OrderStatus;
}

/** How far an order has come. Hidden from screen readers, since the status is written beside it. */
export function StepBar({ steps, status }: StepBarProps) {
  const theme = useTheme();
  const colourOf = (index: number) =>
    index <= steps.indexOf(status) ? theme.status[status].solid : theme.colors.line;

  return (
    <Row aria-hidden gap="xs">
      {steps.map((step, index) => (
        <View key={step} style={[styles.step, { backgroundColor: colourOf(index) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: stroke.bar, borderRadius: radius.full },
});
