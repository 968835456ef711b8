import type { OrderStatus } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from './pressable';
import { padded, spaced } from './stack';
import { filledWith } from './style-by';
import { makeStyles, useTheme } from './theme';
import { radius, stroke, type Space } from './tokens';

interface CardProps {
  children: ReactNode;
  padding?: Space;
  gap?: Space;
  /** Makes the card an order ticket, with a band of the status's colour along its top. */
  status?: OrderStatus;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'lg',
  gap = 'md',
  status,
  onPress,
  style,
  'aria-label': label,
}: CardProps) {
  const styles = useStyles();
  const theme = useTheme();
  const cardStyle = [styles.card, padded(padding), spaced(gap), style];
  const content = (
    <>
      {children}
      {status && <View style={[styles.band, filledWith(theme.status[status].solid)]} />}
    </>
  );

  return onPress ? (
    <Pressable aria-label={label} onPress={onPress} style={cardStyle}>
      {content}
    </Pressable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    borderWidth: stroke.thin,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: stroke.bar },
}));
