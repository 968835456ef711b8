import type { Point } from '@food-delivery/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCanvas } from '../../../platform/map';
import type { MapCanvasProps } from '../../../platform/map-props';
import { Text } from '../../../ui/text';
import { makeStyles, useTheme } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { formatMetres, hasNoStreets, squareKmFor, withDistanceGrid } from './distance-grid';
import { reportMapFailure } from './use-map-status';

interface TownMapProps extends Omit<MapCanvasProps, 'onFailure'> {
  middle: Point;
  /** About how much is in view. */
  degrees: number;
}

/** The town's streets or, until the operator has imported them, a grid with its scale. */
export function TownMap({ mapStyle, middle: { lat, lng }, degrees, ...canvas }: TownMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { edge } = useTheme().colors;
  const km = hasNoStreets(mapStyle) ? squareKmFor(degrees) : undefined;
  const drawnStyle = useMemo(
    () => (km ? withDistanceGrid(mapStyle, { lat, lng }, km, edge) : mapStyle),
    [mapStyle, lat, lng, km, edge],
  );

  return (
    <>
      <MapCanvas {...canvas} mapStyle={drawnStyle} onFailure={reportMapFailure} />
      {km !== undefined && (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={styles.scale}>
          {t('map.noStreets', { side: formatMetres(km * 1000) })}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '80%',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
