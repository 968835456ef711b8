import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import type { Ink } from './theme';

interface FactProps {
  icon: LucideIcon;
  label: string;
  tone?: Ink;
}

/** A small icon and a few words, such as a delivery time or a distance. */
export function Fact({ icon, label, tone = 'muted' }: FactProps) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon icon={icon} size="sm" tone={tone} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { flexShrink: 1 } });
