import { type ComponentType, lazy, Suspense, useEffect } from 'react';
import type * as Native from './map';
import type { MapCanvasProps } from './map-props';

function Unloadable({ onFailure }: MapCanvasProps) {
  useEffect(() => onFailure(), [onFailure]);
  return null;
}

// MapLibre is as large as the rest of the app, so it is fetched only when a map is first shown.
const BrowserMap = lazy<ComponentType<MapCanvasProps>>(() =>
  import('./browser-map').then(
    (module) => ({ default: module.BrowserMap }),
    () => ({ default: Unloadable }),
  ),
);

export const MapCanvas: typeof Native.MapCanvas = (props) => (
  <Suspense>
    <BrowserMap {...props} />
  </Suspense>
);
