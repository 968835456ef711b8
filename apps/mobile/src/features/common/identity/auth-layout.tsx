import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../../ui/brand-mark';
import { Header } from '../../../ui/header';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles, useInk } from '../../../ui/theme';
import { contentWidth, radius, space } from '../../../ui/tokens';
import { useBreakpoint } from '../../../ui/use-breakpoint';
import { Weave } from '../../../ui/weave';

interface AuthLayoutProps {
  /** Left out on the first screen, which opens with the brand. */
  title?: string;
  onBack?: () => void;
  /** What this step is for, said on a mat above its form. */
  intro?: { icon: LucideIcon; message: string };
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, onBack, intro, footer, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const accent = useInk('accent');
  const isDesktop = useBreakpoint() === 'desktop';

  const brand = (
    <Stack gap="lg" style={!isDesktop && styles.mat}>
      {!isDesktop && <Weave color={accent} />}
      <Row gap="md">
        <BrandMark />
        <Text variant={isDesktop ? 'title' : 'heading'} headingLevel={1}>
          {t('common.appName')}
        </Text>
      </Row>
      {!isDesktop && <Text variant="title">{t('auth.tagline')}</Text>}
    </Stack>
  );

  return (
    <Row fills gap="none" align="stretch">
      {isDesktop && (
        <View style={styles.poster}>
          <Weave color={accent} />
          <Text variant="hero" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </View>
      )}
      <Screen header={title ? <Header title={title} onBack={onBack} /> : undefined} footer={footer}>
        <Stack gap="xl" style={[styles.column, isDesktop && styles.centred]}>
          {!title && brand}
          {intro && (
            <Row gap="lg" style={styles.mat}>
              <View style={styles.plate}>
                <Icon icon={intro.icon} size="lg" tone="accent" />
              </View>
              <Text>{intro.message}</Text>
            </Row>
          )}
          {children}
        </Stack>
      </Screen>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  poster: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.accent.soft,
  },
  tagline: { margin: space.xxxl, maxWidth: contentWidth.dialog, alignSelf: 'center' },
  mat: {
    marginTop: space.sm,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: tones.accent.soft,
  },
  plate: { padding: space.md, borderRadius: radius.full, backgroundColor: colors.surface },
  column: { width: '100%', maxWidth: contentWidth.dialog, alignSelf: 'center' },
  centred: { marginVertical: 'auto' },
}));
