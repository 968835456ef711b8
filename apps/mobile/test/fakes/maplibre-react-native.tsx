import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

// Plain views that keep their props, so that a test can read a marker's place or fire a map event.
export { View as GeoJSONSource, View as Layer, View as Map, View as Marker };

const stayPut = () => undefined;

export function Camera({ ref }: { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({
    easeTo: stayPut,
    fitBounds: stayPut,
    flyTo: stayPut,
    jumpTo: stayPut,
  }));
  return null;
}
