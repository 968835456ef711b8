import { Map, Marker, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Fix } from './fix';
import { MAP_GLIDE_MS, MAP_PADDING, type MapCanvasProps } from './map-props';

setWorkerUrl('/app/maplibre-gl-worker.mjs');

export function BrowserMap({
  label,
  mapStyle,
  camera,
  markers = [],
  onCenterPicked,
  onFailure,
}: MapCanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const style = mapStyle as StyleSpecification;
  const pick = useEffectEvent(({ lat, lng }: Fix) => onCenterPicked?.({ lat, lng }));
  const fail = useEffectEvent(onFailure);

  const open = useEffectEvent((element: HTMLElement) => {
    const opened = new Map({
      ...camera,
      container: element,
      style,
      fitBoundsOptions: { padding: MAP_PADDING },
      interactive: onCenterPicked !== undefined,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      // The wheel scrolls the page, and zooming keeps the pin where it is.
      scrollZoom: false,
      locale: { 'Map.Title': label },
    });
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    setMap(opened);
    return opened;
  });

  useEffect(() => {
    if (!container.current) return;
    try {
      const opened = open(container.current);
      opened.on('error', ({ error }) => {
        // On a weak signal a tile is often lost with no status at all, and the map is still of use.
        if (!('status' in error) || error.status !== 0) fail();
      });
      opened.on('moveend', ({ originalEvent }) => originalEvent && pick(opened.getCenter().wrap()));
      opened.on('click', ({ lngLat }) => {
        if (!opened.dragPan.isEnabled()) return;
        opened.easeTo({ center: lngLat, duration: MAP_GLIDE_MS });
        pick(lngLat.wrap());
      });
      return () => opened.remove();
    } catch {
      // The browser has no WebGL.
      fail();
    }
  }, []);

  useEffect(() => {
    if (!map) return;
    const apply = () => void map.setStyle(style);
    if (map.isStyleLoaded()) apply();
    else void map.once('idle', apply);
    return () => void map.off('idle', apply);
  }, [map, style]);

  useEffect(() => {
    if ('bounds' in camera)
      map?.fitBounds(camera.bounds, { padding: MAP_PADDING, duration: MAP_GLIDE_MS });
    else map?.easeTo({ ...camera, duration: MAP_GLIDE_MS });
  }, [map, camera]);

  return (
    <div
      ref={container}
      style={{
        position: 'absolute',
        inset: 0,
        ...(onCenterPicked && { touchAction: 'none', cursor: 'grab' }),
      }}
    >
      {map &&
        markers.map(({ id, lat, lng, view }) => (
          <BrowserMarker key={id} map={map} lat={lat} lng={lng}>
            {view}
          </BrowserMarker>
        ))}
    </div>
  );
}

function BrowserMarker({ map, lat, lng, children }: Fix & { map: Map; children: ReactNode }) {
  const [marker] = useState(() => {
    // These are the only rules of MapLibre's style sheet that a marker needs.
    const element = document.createElement('div');
    element.style.cssText = 'position: absolute; top: 0; left: 0; pointer-events: none';
    return new Marker({ element, subpixelPositioning: true }).setLngLat([lng, lat]);
  });

  useEffect(() => {
    // MapLibre would announce every marker as a button; the view inside has its own role.
    const element = marker.addTo(map).getElement();
    for (const name of ['role', 'aria-label']) element.removeAttribute(name);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);

  return createPortal(children, marker.getElement());
}
