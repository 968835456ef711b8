import { Camera, type CameraRef, Map, Marker } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_GLIDE_MS, MAP_PADDING, type MapCamera, type MapCanvasProps } from './map-props';

const padding = { top: MAP_PADDING, right: MAP_PADDING, bottom: MAP_PADDING, left: MAP_PADDING };

const SAME_SPOT_DEGREES = 1e-6;

const isAt = (camera: MapCamera, [lng, lat]: [number, number]) =>
  'center' in camera &&
  Math.hypot(camera.center[0] - lng, camera.center[1] - lat) < SAME_SPOT_DEGREES;

/** Fills its parent. */
export function MapCanvas({
  label,
  mapStyle,
  camera,
  markers = [],
  onCenterPicked,
  onFailure,
}: MapCanvasProps) {
  const cameraRef = useRef<CameraRef>(null);
  // The camera refuses commands until its map has loaded.
  const [isLoaded, setIsLoaded] = useState(false);
  const isMovable = onCenterPicked !== undefined;

  useEffect(() => {
    if (!isLoaded) return;
    if ('bounds' in camera)
      cameraRef.current?.fitBounds(camera.bounds, { padding, duration: MAP_GLIDE_MS });
    else cameraRef.current?.easeTo({ ...camera, duration: MAP_GLIDE_MS });
  }, [camera, isLoaded]);

  return (
    <Map
      aria-label={label}
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // A surface view would ignore the rounded corners and flicker inside a scrolling screen.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isMovable}
      touchZoom={isMovable}
      doubleTapZoom={isMovable}
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onDidFailLoadingMap={onFailure}
      onPress={({ nativeEvent: { lngLat } }) => {
        if (!isMovable) return;
        cameraRef.current?.easeTo({ center: lngLat, duration: MAP_GLIDE_MS });
        onCenterPicked({ lng: lngLat[0], lat: lngLat[1] });
      }}
      onRegionDidChange={({ nativeEvent: { center, userInteraction } }) => {
        // Android counts the camera's own animation as the person's, which must not place a pin.
        if (userInteraction && !isAt(camera, center))
          onCenterPicked?.({ lng: center[0], lat: center[1] });
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ ...camera, ...('bounds' in camera && { padding }) }}
      />
      {markers.map(({ id, lat, lng, view }) => (
        <Marker key={id} id={id} lngLat={[lng, lat]}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}
