import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { Icon } from './icon';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius } from './tokens';

/** A customer's own words, loud enough that a cook or a rider cannot miss them. */
export function Note({ text, title }: { text: string; title?: string }) {
  return (
    <Row padding="md" align="flex-start" style={useStyles().note}>
      <Icon icon={MessageSquareText} tone="warning" />
      <Stack gap="none" fills>
        {title ? (
          <Text variant="caption" tone="warning">
            {title}
          </Text>
        ) : null}
        <Text variant="large">{text}</Text>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  note: { backgroundColor: tones.warning.soft, borderRadius: radius.md },
}));
