import { createContext, type Ref, use, useCallback, useImperativeHandle, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps } from 'react-native';
import { target } from './tokens';

/** Room for the label above a control, and for a glimpse of what comes before it. */
const HEADROOM = target.normal * 2;

/** Phones and browsers both have this method, which React Native's types leave out. */
type Scroller = ScrollView & { getInnerViewRef: () => HostInstance | null };

const RevealContext = createContext<(view: HostInstance) => void>(() => undefined);

/** Gives the function that scrolls a view near to the top of the screen or sheet that it is in. */
export const useReveal = () => use(RevealContext);

/** The part of a screen or a sheet that scrolls. */
export function ScrollArea({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<Scroller>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);
  const reveal = useCallback((view: HostInstance) => {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    view.measureLayout(content, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated: false }),
    );
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props} />
    </RevealContext>
  );
}
