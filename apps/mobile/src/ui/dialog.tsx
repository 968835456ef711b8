import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from './button';
import type { Question } from './confirm';
import { Overlay } from './overlay';
import { Stack } from './stack';
import { Text } from './text';
import { contentWidth } from './tokens';

interface DialogProps {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}

export function Dialog({ question, onAnswer }: DialogProps) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = question;
  const decline = () => onAnswer(false);

  return (
    <Overlay label={title} placement="centre" maxWidth={contentWidth.dialog} onClose={decline}>
      <ScrollView>
        <Stack gap="xl" padding="xl">
          <Stack gap="sm">
            <Text variant="title" headingLevel={2}>
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </Stack>
          {/* The harmless answer comes first, since that is where a keyboard's focus lands. */}
          <Stack gap="sm">
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={decline}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </Stack>
        </Stack>
      </ScrollView>
    </Overlay>
  );
}
