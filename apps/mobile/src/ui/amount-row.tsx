import { StyleSheet } from 'react-native';
import { Row } from './row';
import { Text } from './text';

const looks = {
  line: { variant: 'body', labelTone: 'muted', amountTone: 'default' },
  saving: { variant: 'body', labelTone: 'success', amountTone: 'success' },
  total: { variant: 'heading', labelTone: 'default', amountTone: 'default' },
} as const;

interface AmountRowProps {
  label: string;
  /** Already formatted. */
  amount: string;
  variant?: keyof typeof looks;
}

export function AmountRow({ label, amount, variant = 'line' }: AmountRowProps) {
  const look = looks[variant];
  return (
    <Row accessible gap="md" align="baseline" justify="space-between">
      <Text variant={look.variant} tone={look.labelTone}>
        {label}
      </Text>
      <Text variant={look.variant} tone={look.amountTone} isTabular style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
