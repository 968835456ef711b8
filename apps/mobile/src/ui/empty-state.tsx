import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import type { Tone } from './palette';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { contentWidth, radius, space } from './tokens';
import { Weave } from './weave';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: EmptyStateProps) {
  const styles = useStyles();
  const { solid, soft } = useTheme().tones[tone];

  return (
    <Stack gap="xl" padding="xl" align="center" justify="center" style={styles.state}>
      <View aria-hidden style={[styles.mat, { backgroundColor: soft }]}>
        <Weave color={solid} />
        <View style={styles.plate}>
          <Icon icon={icon} size="xl" tone={tone} />
        </View>
      </View>
      <Stack gap="sm" style={styles.words}>
        <Text variant="heading" align="center" headingLevel={2}>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { flexGrow: 1 },
  mat: {
    width: 144,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
  plate: {
    padding: space.xl,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  words: { width: '100%', maxWidth: contentWidth.dialog },
}));
