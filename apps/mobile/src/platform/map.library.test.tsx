import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { loadRealLibrary } from '../../test/real-library';

const setStop = jest.fn();
const UNUSED =
  'TransformRequest Network Location StaticMap Offline Images MapView VectorSource GeoJSONSource';
loadRealLibrary('@maplibre/maplibre-react-native', {
  ...Object.fromEntries(UNUSED.split(' ').map((name) => [`MLRN${name}Module`, {}])),
  MLRNLogModule: { onLog: () => ({ remove: jest.fn() }), setLogLevel: jest.fn() },
  MLRNCameraModule: { setStop },
});
// The test renderer gives native views no handles.
jest
  .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue((view) => view && 1);
const { MapCanvas } = jest.requireActual('./map');

const mapStyle = { version: 8, sources: {}, layers: [] };
const MARKET = { center: [121.1, 14.6], zoom: 16 };

const nativeView = (name: string) => screen.UNSAFE_getByType(name);
const nativeMap = () =>
  nativeView(Platform.OS === 'android' ? 'MLRNAndroidTextureMapView' : 'MLRNMapView');
const emit = (name: string, nativeEvent = {}) =>
  act(() => void nativeMap().props[name]({ nativeEvent }));

function openMap(props: object) {
  const mapWith = (changes = {}) => (
    <MapCanvas label="Map" mapStyle={mapStyle} camera={MARKET} {...props} {...changes} />
  );
  render(mapWith());
  // The library draws its native view only once it has a size.
  fireEvent(screen.root, 'layout');
  return (changes: object) => screen.rerender(mapWith(changes));
}

beforeEach(() => setStop.mockClear());

test('the camera waits for the map to load, and then goes to the newest place', () => {
  const change = openMap({});
  expect(JSON.parse(nativeMap().props.mapStyle)).toEqual(mapStyle);
  expect(nativeView('MLRNCamera').props.initialViewState).toEqual(MARKET);

  const bounds = [121, 14.5, 121.2, 14.7];
  change({ camera: { bounds } });
  expect(setStop).not.toHaveBeenCalled();
  emit('onDidFinishLoadingMap');
  change({ camera: MARKET });

  expect(setStop.mock.calls.map(([, stop]) => stop)).toMatchObject([
    { bounds, padding: { top: 44, right: 44, bottom: 44, left: 44 }, duration: 400 },
    { ...MARKET, duration: 400 },
  ]);
});

test("a drag or a tap places the pin, and the camera's own move does not", () => {
  const onCenterPicked = jest.fn();
  openMap({ onCenterPicked });
  expect(nativeMap().props).toMatchObject({ dragPan: true, touchRotate: false });

  emit('onRegionDidChange', { center: [121.3, 14.3], userInteraction: false });
  emit('onRegionDidChange', { center: MARKET.center, userInteraction: true });
  emit('onRegionDidChange', { center: [121.2, 14.7], userInteraction: true });
  emit('onPress', { lngLat: [121.4, 14.8] });

  expect(onCenterPicked.mock.calls).toEqual([
    [{ lng: 121.2, lat: 14.7 }],
    [{ lng: 121.4, lat: 14.8 }],
  ]);
});

test('a marker follows the rider on a map that cannot be moved, and a failure is told', () => {
  const riderAt = (lat: number) => [{ id: 'rider', lat, lng: 121, view: <Text>Rider</Text> }];
  const onFailure = jest.fn();
  const change = openMap({ markers: riderAt(14.6), onFailure });

  change({ markers: riderAt(14.7) });
  emit('onDidFailLoadingMap');

  const marker = nativeView(Platform.OS === 'android' ? 'MLRNMarkerView' : 'MLRNPointAnnotation');
  expect(marker.props.lngLat).toEqual([121, 14.7]);
  expect(nativeMap().props.dragPan).toBe(false);
  expect(onFailure).toHaveBeenCalledTimes(1);
});
