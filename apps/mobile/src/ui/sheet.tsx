import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DialogHost } from './dialog-host';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Row } from './row';
import { ScrollArea } from './scroll-area';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { contentWidth, space, stroke } from './tokens';
import { useIsWide } from './use-breakpoint';

const LONG_TITLE = 24;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view above the keyboard, and holds the primary action. */
  footer?: ReactNode;
  /** With no control in it, the scrolling area itself takes the focus, so that keys can scroll it. */
  isTextOnly?: boolean;
}

export function Sheet({ title, isOpen, onClose, children, footer, isTextOnly }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  if (!isOpen) return null;

  return (
    <Overlay
      label={title}
      placement={isWide ? 'centre' : 'bottom'}
      maxWidth={contentWidth.sheet}
      onClose={onClose}
    >
      <Row style={styles.header}>
        <Stack fills>
          <Text
            variant={title.length > LONG_TITLE ? 'heading' : 'title'}
            headingLevel={2}
            numberOfLines={4}
          >
            {title}
          </Text>
        </Stack>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollArea tabIndex={isTextOnly ? 0 : undefined} contentContainerStyle={styles.body}>
        {children}
      </ScrollArea>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <DialogHost isInSheet />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.md,
    borderTopWidth: stroke.thin,
    borderColor: colors.line,
  },
}));
