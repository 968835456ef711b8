import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from './row';
import { space } from './tokens';
import { useIsWide } from './use-breakpoint';

interface ChipRowProps {
  /** Read out, not shown. */
  label: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolls under its parent's 16 px gutters, to the very edges of a phone. */
export function ChipRow({ label, children, ref }: ChipRowProps) {
  const isWide = useIsWide();

  // A mouse cannot swipe, so wide windows wrap the chips instead.
  if (isWide) {
    return (
      <Row role="group" aria-label={label} wraps style={styles.wrapped}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      ref={ref}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { rowGap: space.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
