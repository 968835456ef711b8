import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { styleBy } from './style-by';
import { space, type Space } from './tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export const spaced = styleBy((gap: Space) => ({ gap: space[gap] }));
export const padded = styleBy((padding: Space) => ({ padding: space[padding] }));
const aligned = styleBy((alignItems: StackProps['align']) => ({ alignItems }));
const justified = styleBy((justifyContent: StackProps['justify']) => ({ justifyContent }));

export function Stack({ gap = 'md', padding, align, justify, fills, style, ...props }: StackProps) {
  const layout = [spaced(gap), padded(padding), aligned(align), justified(justify)];
  return <View {...props} style={[layout, fills && styles.fills, style]} />;
}

const styles = StyleSheet.create({ fills: { flex: 1, minWidth: 0 } });
