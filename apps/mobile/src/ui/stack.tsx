import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from './tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

const filling = { flex: 1, minWidth: 0 };

export function Stack({ gap = 'md', padding, align, justify, fills, style, ...props }: StackProps) {
  const layout = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fills && filling, style]} />;
}
