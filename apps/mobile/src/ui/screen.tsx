import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, type ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollArea } from './scroll-area';
import { makeStyles, useInk } from './theme';
import { ScreenToasts } from './toasts';
import { contentWidth, space, stroke } from './tokens';
import { useIsWide } from './use-breakpoint';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays in view under the header. */
  banner?: ReactNode;
  /** Stays in view above the keyboard, and holds the primary action. */
  footer?: ReactNode;
  width?: 'narrow' | 'wide' | 'full';
  /** Gives the children the whole height, unpadded, for a list or a map that scrolls itself. */
  isFixed?: boolean;
  /** With no control in it, the scrolling area itself takes the focus, so that keys can scroll it. */
  isTextOnly?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  header,
  banner,
  footer,
  width = 'narrow',
  isFixed = false,
  isTextOnly,
  onRefresh,
  isRefreshing = false,
  scrollRef,
}: ScreenProps) {
  const styles = useStyles();
  const accent = useInk('accent');
  const isRoomy = useIsWide() && width === 'wide';
  const insets = useSafeAreaInsets();
  // The alarm's bar pushes the screen down, which KeyboardAvoidingView does not see.
  const { y: top } = useSafeAreaFrame();
  // A tab bar below the screen already keeps it clear of the home bar.
  const bottomInset = use(TabBarLayoutContext)?.height ? 0 : insets.bottom;
  const column = [styles.column, width !== 'full' && { maxWidth: contentWidth[width] }];
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top}
      style={[styles.screen, edges]}
    >
      <View style={column}>
        {header}
        {banner ? <View style={styles.banner}>{banner}</View> : null}
      </View>
      {isFixed ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <ScrollArea
          ref={scrollRef}
          tabIndex={isTextOnly ? 0 : undefined}
          contentContainerStyle={[column, styles.content]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={accent}
                colors={[accent]}
              />
            )
          }
        >
          {children}
        </ScrollArea>
      )}
      <ScreenToasts />
      <View style={[footer ? styles.footerBar : null, { paddingBottom: bottomInset }]}>
        {footer ? (
          <View style={[column, styles.footer]}>
            <View style={[styles.actions, isRoomy && styles.atEnd]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
  banner: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  footerBar: {
    backgroundColor: colors.surface,
    borderTopWidth: stroke.thin,
    borderColor: colors.line,
  },
  footer: { paddingVertical: space.md, paddingHorizontal: space.lg },
  actions: { gap: space.sm },
  atEnd: { width: '100%', maxWidth: contentWidth.dialog, alignSelf: 'flex-end' },
}));
