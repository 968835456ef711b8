import { type ReactNode, useCallback } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { type HostInstance, StyleSheet, View } from 'react-native';
import { useReveal } from '../ui/scroll-area';

/** A ref for a field's control. When the form leads to the field, it takes the focus and comes into view. */
export function useFieldSpot(fieldRef: RefCallBack) {
  const reveal = useReveal();
  return useCallback(
    (control: HostInstance | null) => {
      if (!control) return;
      fieldRef({
        focus() {
          control.focus();
          reveal(control);
        },
      });
    },
    [fieldRef, reveal],
  );
}

/** Lets the form lead to a field that is not typed in, such as a pin or a tick. */
export function FieldSpot({ fieldRef, children }: { fieldRef: RefCallBack; children: ReactNode }) {
  return (
    <View ref={useFieldSpot(fieldRef)} tabIndex={-1} collapsable={false} style={styles.spot}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spot: { outlineWidth: 0, outlineStyle: 'solid' } });
