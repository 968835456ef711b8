import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { space, target } from './tokens';
import { useIsWide } from './use-breakpoint';

interface HeaderProps {
  title: string;
  /** A name or a date, cut to one line. */
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const phoneVariant = onBack ? 'heading' : 'title';
  const wideVariant = onBack ? 'title' : 'display';

  return (
    <Row gap="md" style={[styles.header, isWide && styles.wide]}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          variant="secondary"
          onPress={onBack}
        />
      )}
      <Stack gap="none" fills>
        <Text variant={isWide ? wideVariant : phoneVariant} headingLevel={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row gap="xs">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: target.normal + space.lg,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  wide: { paddingTop: space.xl, paddingBottom: space.md },
});
