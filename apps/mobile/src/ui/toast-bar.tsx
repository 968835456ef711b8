import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { dismissToast, type Toast } from '../platform/toast';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Row } from './row';
import { Text } from './text';
import { makeStyles } from './theme';
import { contentWidth, radius, space } from './tokens';

const icons = { done: CircleCheck, error: CircleAlert, info: Info };

export function ToastBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { title, kind, action } = toast;

  function act() {
    dismissToast(toast);
    action?.onPress();
  }

  return (
    <Row gap="md" style={styles.bar}>
      <Icon icon={icons[kind]} tone="onSolid" />
      <Text variant="small" tone="onSolid" style={styles.words}>
        {title}
      </Text>
      {action && (
        <Pressable commits={title} onPress={act} style={styles.action}>
          <Text variant="strong" tone="onSolid" style={styles.underlined}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    width: '100%',
    maxWidth: contentWidth.sheet,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  words: { flex: 1, paddingVertical: space.md },
  action: {
    maxWidth: '45%',
    justifyContent: 'center',
    marginRight: -space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  underlined: { textDecorationLine: 'underline' },
}));
