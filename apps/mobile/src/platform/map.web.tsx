import { lazy, Suspense } from 'react';
import type * as Native from './map';
import type { MapCanvasProps } from './map-props';

function Unloadable({ onFailure }: MapCanvasProps) {
  return <div ref={(element) => void (element && onFailure())} />;
}

// MapLibre is as large as the rest of the app, so it is fetched only when a map is first shown.
const BrowserMap = lazy(() =>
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
