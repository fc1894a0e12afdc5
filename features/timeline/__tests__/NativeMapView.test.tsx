import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { View } from 'react-native';
import { NativeMapView } from '@/services/platform/native/MapView';

// MapLibre needs its native modules at import, so its components are replaced by host elements.
jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
  Marker: 'Marker',
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('@/shared/utils/worldOutlines', () => ({ getWorldOutlines: () => ({}) }));

const STYLE_URL = 'http://localhost/style.json';
const targetCamera = { center: [-9.14, 38.71], zoom: 4 };

function renderMap({ mapStyleUrl = undefined, markers = [] } = {}) {
  Constants.expoConfig.extra = { mapStyleUrl };
  const easeTo = jest.fn();
  render(
    <NativeMapView targetCamera={targetCamera} markers={markers} onCameraChange={jest.fn()} />,
    {
      createNodeMock: () => ({ easeTo }),
    },
  );
  return { easeTo, getMap: () => screen.UNSAFE_getByType('Map') };
}

it('uses a style that names no URL when none is configured', () => {
  const { getMap } = renderMap();

  expect(JSON.stringify(getMap().props.mapStyle)).not.toContain('://');
});

it('uses the configured style URL', () => {
  const { getMap } = renderMap({ mapStyleUrl: STYLE_URL });

  expect(getMap().props.mapStyle).toBe(STYLE_URL);
});

it('falls back to the outlines when the configured style fails to load', () => {
  const { getMap } = renderMap({ mapStyleUrl: STYLE_URL });

  fireEvent(getMap(), 'didFailLoadingMap');

  expect(screen.UNSAFE_getAllByType('GeoJSONSource')).toHaveLength(2);
});

it('moves the camera only once the style has loaded', () => {
  const { getMap, easeTo } = renderMap();
  expect(easeTo).not.toHaveBeenCalled();

  fireEvent(getMap(), 'didFinishLoadingStyle');

  expect(easeTo).toHaveBeenCalledWith(expect.objectContaining(targetCamera));
});

it('passes on the press of a marker', () => {
  const onPress = jest.fn();
  renderMap({
    markers: [
      {
        id: 'pin',
        lngLat: targetCamera.center,
        accessibilityLabel: 'Pin',
        content: <View />,
        anchorX: 22,
        onPress,
      },
    ],
  });

  fireEvent.press(screen.getByLabelText('Pin'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
