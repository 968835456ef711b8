import type { Point } from '@food-delivery/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapStyle } from '../../../platform/map-props';
import { IconButton } from '../../../ui/icon-button';
import { Stack } from '../../../ui/stack';
import { makeStyles, useInk } from '../../../ui/theme';
import { space, stroke } from '../../../ui/tokens';
import { withDeliveryCircle } from './delivery-circle';
import { MapMarker } from './map-marker';
import { TownMap } from './town-map';

const STREET_ZOOM = 16;
const NEIGHBOURHOOD_ZOOM = 14;
const ZOOM_RANGE = [3, 19] as const;
/** A phone's map is half a tile tall, and one tile spans the world at zoom 0. */
const DEGREES_AT_ZOOM_0 = 180;

interface PinMapProps {
  mapStyle: MapStyle;
  value: Point | null;
  /** Where to look while there is no pin. */
  around?: Point;
  onChange: (point: Point) => void;
  radiusKm?: number;
}

const viewOf = ({ lat, lng }: Point, zoom: number) => ({
  center: [lng, lat] satisfies [number, number],
  zoom,
});
const isSameSpot = (a: Point | null, b: Point | null) => a?.lat === b?.lat && a?.lng === b?.lng;

/** The pin stays in the middle and the map moves under it, so a thumb never hides the spot. */
export function PinMap({ mapStyle, value, around, onChange, radiusKm }: PinMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const accent = useInk('accent');
  const [townLng = 0, townLat = 0] = mapStyle.center ?? [];
  const middle = value ?? around ?? { lat: townLat, lng: townLng };
  const [camera, setCamera] = useState(() =>
    viewOf(middle, value ? STREET_ZOOM : (mapStyle.zoom ?? STREET_ZOOM)),
  );
  const [pinned, setPinned] = useState(value);

  // A point from the search or the device takes the map there; one from the map itself need not.
  if (!isSameSpot(value, pinned)) {
    setPinned(value);
    setCamera(viewOf(middle, STREET_ZOOM));
  }

  const [shownAround, setShownAround] = useState<Point>();
  if (around !== shownAround) {
    setShownAround(around);
    if (around && !value) setCamera(viewOf(around, NEIGHBOURHOOD_ZOOM));
  }

  const { lat, lng } = middle;
  const reach = value && radiusKm;
  const drawnStyle = useMemo(
    () => (reach ? withDeliveryCircle(mapStyle, { lat, lng }, reach, accent) : mapStyle),
    [mapStyle, lat, lng, reach, accent],
  );
  const zoomBy = (step: number) =>
    setCamera(viewOf(middle, Math.min(ZOOM_RANGE[1], Math.max(ZOOM_RANGE[0], camera.zoom + step))));

  return (
    <>
      <TownMap
        label={t('map.pin')}
        mapStyle={drawnStyle}
        camera={camera}
        middle={middle}
        degrees={DEGREES_AT_ZOOM_0 / 2 ** camera.zoom}
        onCenterPicked={(point) => {
          setPinned(point);
          onChange(point);
        }}
      />
      <View style={styles.upperHalf}>
        <MapMarker
          kind={radiusKm === undefined ? 'home' : 'restaurant'}
          label={t(value ? 'map.pinSet' : 'map.pinMissing')}
          isDimmed={!value}
        />
        <View style={styles.needle} />
      </View>
      <Stack gap="xs" style={styles.zoom}>
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          variant="secondary"
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          variant="secondary"
          onPress={() => zoomBy(-1)}
        />
      </Stack>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  upperHalf: {
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  needle: { width: stroke.thick, height: space.md, backgroundColor: colors.text },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
}));
