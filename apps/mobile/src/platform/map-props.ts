import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { Fix } from './fix';

export type MapStyle = StyleSpecification;

export type MapCamera =
  | { center: [lng: number, lat: number]; zoom: number }
  | { bounds: [west: number, south: number, east: number, north: number] };

export interface MapCanvasProps {
  label: string;
  mapStyle: MapStyle;
  /** The map moves here whenever this object changes. */
  camera: MapCamera;
  markers?: (Fix & { id: string; view: ReactElement })[];
  /** Makes the map movable, and hears where a person has moved its centre to. */
  onCenterPicked?: (center: Fix) => void;
  onFailure: () => void;
}

export const MAP_PADDING = 44;
export const MAP_GLIDE_MS = 400;
