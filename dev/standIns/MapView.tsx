import { geoIdentity, geoPath, geoTransform, type GeoPermissibleObjects } from 'd3-geo';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { MAX_MAP_ZOOM, type MapViewProps } from '@/services/platform/mapView';
import { MapColors } from '@/shared/constants/mapColors';
import { useTheme } from '@/shared/hooks/useTheme';
import {
  getScreenOffset,
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  type MapCamera,
} from '@/shared/utils/mercator';
import { getWorldOutlines } from '@/shared/utils/worldOutlines';

interface Viewport {
  camera: MapCamera;
  width: number;
  height: number;
}

const mercatorTransform = geoTransform({
  point(lng, lat) {
    this.stream.point(...projectToWorld([lng, lat]));
  },
});

function createPath(geometry: GeoPermissibleObjects, { camera, width, height }: Viewport): string {
  const worldSize = getWorldSize(camera.zoom);
  const [centerX, centerY] = projectToWorld(camera.center);
  // The world repeats sideways, so the copy beyond its nearer edge is drawn too.
  const paths = [centerX, centerX < 0.5 ? centerX + 1 : centerX - 1].map((x) => {
    const screenTransform = geoIdentity()
      .scale(worldSize)
      .translate([width / 2 - x * worldSize, height / 2 - centerY * worldSize])
      .clipExtent([
        [-2, -2],
        [width + 2, height + 2],
      ]);
    return geoPath({
      stream: (output) => mercatorTransform.stream(screenTransform.stream(output)),
    })(geometry);
  });
  return paths.join('');
}

function Outlines(viewport: Viewport): ReactElement {
  const colors = MapColors[useTheme().colorScheme];
  const { land, borders } = getWorldOutlines();
  return (
    <Svg width={viewport.width} height={viewport.height} stroke={colors.outline} strokeWidth={0.8}>
      <Path d={createPath(land, viewport)} fill={colors.land} />
      <Path d={createPath(borders, viewport)} fill="none" />
    </Svg>
  );
}

function panCamera({ center, zoom }: MapCamera, changeX: number, changeY: number): MapCamera {
  const [x, y] = projectToWorld(center);
  const worldSize = getWorldSize(zoom);
  return { zoom, center: unprojectFromWorld([x - changeX / worldSize, y - changeY / worldSize]) };
}

function scaleCamera({ center, zoom }: MapCamera, scale: number): MapCamera {
  return { center, zoom: Math.min(Math.max(zoom + Math.log2(scale), 0), MAX_MAP_ZOOM) };
}

export function StandInMapView({
  targetCamera,
  markers,
  onCameraChange,
}: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(targetCamera);
  const [appliedTarget, setAppliedTarget] = useState(targetCamera);
  if (targetCamera !== appliedTarget) {
    setAppliedTarget(targetCamera);
    setCamera(targetCamera);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        setCamera((current) => panCamera(current, changeX, changeY)),
      )
      .onEnd(() => onCameraChange(camera)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => setCamera((current) => scaleCamera(current, scaleChange)))
      .onEnd(() => onCameraChange(camera)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.map}>
        {/* Jest has no layout, so it never loads the outlines. */}
        {width > 0 && <Outlines camera={camera} width={width} height={height} />}
        {markers.map(({ id, lngLat, accessibilityLabel, content, anchorX, onPress }) => {
          const { x, y } = getScreenOffset(lngLat, camera);
          return (
            <Pressable
              key={id}
              role="button"
              aria-label={accessibilityLabel}
              onPress={() => onPress()}
              style={[styles.marker, { left: width / 2 + x - anchorX, top: height / 2 + y }]}
            >
              {content}
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateY: '-50%' }] },
});
