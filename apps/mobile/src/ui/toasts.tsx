import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { dismissToast, type Toast, useToasts } from '../platform/toast';
import { ToastBar } from './toast-bar';
import { space } from './tokens';
import { useUndoOffers } from './undo-offers';

const LEAST_MS = 4000;
const READING_MS_PER_CHARACTER = 70;

/** Where toasts can be drawn, from the back to the front. The newest slot in front draws them. */
const LAYERS = ['root', 'screen', 'overlay'] as const;
type Layer = (typeof LAYERS)[number];

const useSlots = create<{ slots: { id: string; layer: Layer }[] }>(() => ({ slots: [] }));

function useIsInFront(layer: Layer, isOffered: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isOffered) return;
    useSlots.setState(({ slots }) => ({
      slots: [{ id, layer }, ...slots].sort(
        (a, b) => LAYERS.indexOf(b.layer) - LAYERS.indexOf(a.layer),
      ),
    }));
    return () =>
      useSlots.setState(({ slots }) => ({ slots: slots.filter((slot) => slot.id !== id) }));
  }, [id, layer, isOffered]);
  return useSlots(({ slots }) => slots[0]?.id === id);
}

function Slot({ layer, isOffered = true }: { layer: Layer; isOffered?: boolean }) {
  const isInFront = useIsInFront(layer, isOffered);
  const news = useToasts((toasts) => (isInFront ? toasts.news : undefined));
  const undos = useUndoOffers(({ offers }) => (isInFront ? offers : undefined));

  return (
    // It is there while empty too: a browser reads out only what enters a region that it knows.
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.slot, (news ?? undos?.[0]) && styles.filled]}
    >
      {news && <ToastBar toast={news} />}
      {undos?.map(({ id, toast }) => (
        <ToastBar key={id} toast={toast} />
      ))}
    </View>
  );
}

const FocusedSlot = () => <Slot layer="screen" isOffered={useIsFocused()} />;

/** Takes its own room above a screen's footer, so that it covers nothing. */
export const ScreenToasts = () => (use(NavigationContext) ? <FocusedSlot /> : null);

/** At the top of the window, far from the button at the foot of a sheet. */
export function FloatingToasts({ layer, top }: { layer: 'root' | 'overlay'; top: number }) {
  return (
    <View style={[styles.floating, { top }]}>
      <Slot layer={layer} />
    </View>
  );
}

function useLifetime(toast: Toast | undefined) {
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const ms = Math.max(LEAST_MS, toast.title.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => dismissToast(toast), ms);
    return () => {
      clearTimeout(timer);
      dismissToast(toast);
    };
  }, [toast]);
}

/** Mount once, at the root. It announces and ends each toast, and draws it if no screen can. */
export function Toasts() {
  useLifetime(useToasts().news);
  return <FloatingToasts layer="root" top={useSafeAreaInsets().top} />;
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', gap: space.xs, pointerEvents: 'box-none' },
  filled: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
});
