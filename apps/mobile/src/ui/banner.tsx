import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space } from './tokens';
import { useAnnouncement } from './use-announcement';

const icons = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof icons;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const { soft } = useTheme().tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Row style={[styles.banner, { backgroundColor: soft }]}>
      <Icon icon={icon ?? icons[tone]} tone={tone} />
      <Stack accessible role={isAlert ? 'alert' : 'status'} gap="none" fills style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small">{message}</Text>
      </Stack>
      {action && (
        <Pressable
          commits={`${action.label} ${title ?? message}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" tone={tone} align="center">
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.md },
  words: { paddingVertical: space.md },
  action: {
    maxWidth: '45%',
    justifyContent: 'center',
    marginRight: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
