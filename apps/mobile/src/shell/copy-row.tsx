import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { copyText } from '../platform/clipboard';
import { showToast } from '../platform/toast';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { toastError } from './toast-error';

interface CopyRowProps {
  label: string;
  value: string;
  /** What another app's field will accept, where that differs from what reads well. */
  copied?: string;
  isLarge?: boolean;
}

export function CopyRow({ label, value, copied = value, isLarge = false }: CopyRowProps) {
  const { t } = useTranslation();
  const copy = () =>
    void copyText(copied).then(
      () => showToast({ kind: 'done', title: t('common.copied') }),
      toastError,
    );

  return (
    <Row>
      <Stack gap="none" fills>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant={isLarge ? 'display' : 'large'} isTabular selectable>
          {value}
        </Text>
      </Stack>
      <IconButton
        icon={Copy}
        variant="secondary"
        label={t('common.copyNamed', { label })}
        onPress={copy}
      />
    </Row>
  );
}
