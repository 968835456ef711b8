import Bike from 'lucide-react-native/icons/bike';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { makeStyles } from '../../../ui/theme';
import { disabledOpacity, radius, space, stroke } from '../../../ui/tokens';

const ICONS = { restaurant: Store, home: House, rider: Bike };

export interface MarkerLook {
  kind: keyof typeof ICONS;
  label: string;
  isDimmed?: boolean;
}

export function MapMarker({ kind, label, isDimmed }: MarkerLook) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.marker, styles[kind], isDimmed && styles.dimmed]}
    >
      <Icon icon={ICONS[kind]} size={kind === 'rider' ? 'lg' : 'sm'} tone="onSolid" />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, status }) => ({
  marker: {
    padding: space.sm,
    borderRadius: radius.full,
    borderWidth: stroke.thick,
    borderColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  restaurant: { backgroundColor: tones.accent.solid },
  home: { backgroundColor: colors.text },
  rider: { backgroundColor: status.out.solid },
  dimmed: { opacity: disabledOpacity },
}));
