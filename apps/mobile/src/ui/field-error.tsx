import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message, id }: { message?: string; id?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon icon={CircleAlert} size="sm" tone="danger" />
      <Text id={id} role="alert" variant="small" tone="danger">
        {message}
      </Text>
    </Row>
  );
}
