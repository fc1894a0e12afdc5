import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useNetInfo } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MapColors } from '@/shared/constants/mapColors';
import { useTheme } from '@/shared/hooks/useTheme';
import { getWorldOutlines } from '@/shared/utils/worldOutlines';
import { MAX_MAP_ZOOM, type MapViewProps } from '../mapView';

const CAMERA_DURATION_MS = 400;

function getConfiguredStyleUrl(): string | null {
  const styleUrl: unknown = Constants.expoConfig?.extra?.mapStyleUrl;
  return typeof styleUrl === 'string' && styleUrl !== '' ? styleUrl : null;
}

/** It has no symbol layer, so it needs no glyphs, sprites or network. Markers carry all the text. */
function createWaterStyle(color: string): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'water', type: 'background', paint: { 'background-color': color } }],
  };
}

function OutlineLayers(): ReactElement {
  const colors = MapColors[useTheme().colorScheme];
  const { land, borders } = getWorldOutlines();
  const linePaint = { 'line-color': colors.outline, 'line-width': 0.8 };
  return (
    <>
      <GeoJSONSource id="land" data={land}>
        <Layer id="land-fill" type="fill" paint={{ 'fill-color': colors.land }} />
        <Layer id="coast-line" type="line" paint={linePaint} />
      </GeoJSONSource>
      <GeoJSONSource id="borders" data={borders}>
        <Layer id="border-line" type="line" afterId="coast-line" paint={linePaint} />
      </GeoJSONSource>
    </>
  );
}

function StyledMap({
  targetCamera,
  markers,
  onCameraChange,
  styleUrl,
  onStyleError,
}: MapViewProps & { styleUrl: string | null; onStyleError(): void }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const duration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;

  useEffect(() => {
    // The native camera drops commands until it is attached to a loaded map.
    if (isLoaded) cameraRef.current?.easeTo({ ...targetCamera, duration });
  }, [targetCamera, isLoaded, duration]);

  return (
    <MapLibreMap
      mapStyle={styleUrl ?? createWaterStyle(MapColors[colorScheme].water)}
      // A surface view would ignore the rounded corners of its parent.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={styleUrl !== null}
      attributionPosition={{ top: 8, right: 8 }}
      tintColor={colors.accent}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFailLoadingMap={onStyleError}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => onCameraChange({ center, zoom })}
    >
      <Camera ref={cameraRef} initialViewState={targetCamera} maxZoom={MAX_MAP_ZOOM} />
      {styleUrl === null && <OutlineLayers />}
      {markers.map(({ id, lngLat, accessibilityLabel, content, anchorX, onPress }) => (
        <Marker
          key={id}
          lngLat={lngLat}
          anchor="left"
          offset={[-anchorX, 0]}
          onPress={() => onPress()}
        >
          <View
            accessible
            role="button"
            aria-label={accessibilityLabel}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => onPress()}
          >
            {content}
          </View>
        </Marker>
      ))}
    </MapLibreMap>
  );
}

/** Shows the operator's style when one is configured and reachable, and otherwise the bundled outlines. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { colorScheme } = useTheme();
  const { isConnected } = useNetInfo();
  const [hasStyleFailed, setHasStyleFailed] = useState(false);
  const styleUrl = isConnected === false || hasStyleFailed ? null : getConfiguredStyleUrl();
  return (
    <StyledMap
      // A new map for each style keeps sources from being added while a style is still loading.
      key={styleUrl ?? colorScheme}
      {...props}
      styleUrl={styleUrl}
      onStyleError={() => setHasStyleFailed(true)}
    />
  );
}
