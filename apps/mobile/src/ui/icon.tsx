import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useInk, type Ink } from './theme';
import { iconSize } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  tone?: Ink;
}

/** Hidden from screen readers: the text or control around it carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, size = 'md', tone = 'default' }: IconProps) {
  const color = useInk(tone);
  return (
    <View aria-hidden>
      <Glyph size={iconSize[size]} color={color} strokeWidth={size === 'xl' ? 1.6 : 2.1} />
    </View>
  );
});
