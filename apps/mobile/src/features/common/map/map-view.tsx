import type { Point } from '@food-delivery/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCamera } from '../../../platform/map-props';
import { Banner } from '../../../ui/banner';
import { MapFrame } from './map-frame';
import { MapMarker, type MarkerLook } from './map-marker';
import { TownMap } from './town-map';
import { useGlide } from './use-glide';
import { useMapStyle } from './use-map-status';

/** About 50 m, which keeps two markers on one spot from zooming in without end. */
const MARGIN_DEGREES = 0.0005;

interface MapViewProps {
  label: string;
  markers: (Point & MarkerLook)[];
  /** Said in place of the map when it cannot be shown. */
  fallback: string;
  isCompact?: boolean;
}

function useViewAround(points: Point[]) {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const west = Math.min(...lngs) - MARGIN_DEGREES;
  const south = Math.min(...lats) - MARGIN_DEGREES;
  const east = Math.max(...lngs) + MARGIN_DEGREES;
  const north = Math.max(...lats) + MARGIN_DEGREES;
  return useMemo(
    () => ({
      camera: { bounds: [west, south, east, north] } satisfies MapCamera,
      middle: { lat: (south + north) / 2, lng: (west + east) / 2 },
      degrees: Math.max(north - south, east - west),
    }),
    [west, south, east, north],
  );
}

/** A map to look at: it frames its markers, and leaves scrolling to the screen. */
export function MapView({ label, markers, fallback, isCompact }: MapViewProps) {
  const { t } = useTranslation();
  const { mapStyle, isUnavailable } = useMapStyle();
  const view = useViewAround(markers);
  const rider = useGlide(markers.find(({ kind }) => kind === 'rider'));

  if (isUnavailable)
    return (
      <Banner tone="neutral" icon={MapPinOff} title={t('map.unavailable')} message={fallback} />
    );

  const drawn = markers.map((marker) => {
    const { lat, lng } = (marker.kind === 'rider' ? rider : undefined) ?? marker;
    return { id: marker.kind, lat, lng, view: <MapMarker {...marker} /> };
  });
  return (
    <MapFrame mapStyle={mapStyle} isCompact={isCompact}>
      {mapStyle && <TownMap {...view} label={label} mapStyle={mapStyle} markers={drawn} />}
    </MapFrame>
  );
}
