import { formatCount } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { PlacedEvent } from '@/repositories/events';
import type { MapMarker } from '@/services/platform/mapView';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { MapColors } from '@/shared/constants/mapColors';
import { useContentWidth } from '@/shared/hooks/useContentWidth';
import { useTargetSheet } from '@/shared/hooks/useTargetSheet';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { useMapCamera } from '../hooks/useMapCamera';
import {
  getEventLngLat,
  hasRoomForLabel,
  listPins,
  PIN_SIZE,
  type Pin,
  type PinIndex,
} from '../utils/clusterPins';
import { fitCamera } from '../utils/fitCamera';
import { MapPin } from './MapPin';
import { PinEventsSheet } from './PinEventsSheet';

const COMPACT_HEIGHT_RATIO = 0.23;
/** Closer in than this the outlines show nothing, so a cluster lists its events instead. */
const MAX_CLUSTER_ZOOM = 8;

interface EventMapProps {
  events: PlacedEvent[];
  pinIndex: PinIndex;
  isExpanded: boolean;
  onToggleExpanded(): void;
  onOpenEvent(eventId: string): void;
}

function describePin({ events, placeLabel }: Pin): string {
  const subject = events.length === 1 ? events[0]?.title : formatCount(events.length, 'event');
  return ['Pin', subject, placeLabel].filter(Boolean).join(', ');
}

export function EventMap({
  events,
  pinIndex,
  isExpanded,
  onToggleExpanded,
  onOpenEvent,
}: EventMapProps): ReactElement {
  const styles = useStyles();
  const { MapView } = usePlatform();
  const { water } = MapColors[useTheme().colorScheme];
  const compactHeight = Math.round(useWindowDimensions().height * COMPACT_HEIGHT_RATIO);
  const contentWidth = useContentWidth();
  const [size, setSize] = useState({ width: contentWidth - 2 * GUTTER, height: compactHeight });
  const { targetCamera, camera, setCamera, moveCamera, zoomBy, fitPositions } = useMapCamera(
    events.map(getEventLngLat),
    size,
  );
  const pinSheet = useTargetSheet<Pin>();
  const pins = listPins(pinIndex, camera, size);

  function selectPin(pin: Pin): void {
    const [firstEvent, secondEvent] = pin.events;
    if (firstEvent && !secondEvent) return onOpenEvent(firstEvent.id);
    const closerCamera = fitCamera(pin.events.map(getEventLngLat), size, MAX_CLUSTER_ZOOM);
    const staysClustered = listPins(pinIndex, closerCamera, size).some(({ id }) => id === pin.id);
    if (staysClustered || closerCamera.zoom <= camera.zoom) pinSheet.open(pin);
    else moveCamera(closerCamera);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can be laid out with no size, which must not move the camera.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  const markers = pins.map((pin): MapMarker => ({
    id: pin.id,
    lngLat: pin.lngLat,
    accessibilityLabel: describePin(pin),
    content: (
      <MapPin
        eventCount={pin.events.length}
        label={hasRoomForLabel(pin, pins, camera.zoom) ? pin.placeLabel : ''}
      />
    ),
    anchorX: PIN_SIZE / 2,
    onPress: () => selectPin(pin),
  }));

  return (
    <View
      role="region"
      aria-label="Map"
      onLayout={handleLayout}
      style={[
        styles.frame,
        isExpanded ? styles.expandedFrame : { height: compactHeight },
        { backgroundColor: water },
      ]}
    >
      <MapView targetCamera={targetCamera} markers={markers} onCameraChange={setCamera} />
      {events.length === 0 && (
        <View style={styles.notice}>
          <Text variant="label" align="center">
            No places to show
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            Events with a place get a pin.
          </Text>
        </View>
      )}
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.credit}
      >
        Natural Earth
      </Text>
      <View style={styles.buttons}>
        <IconButton
          icon={isExpanded ? 'minimize-2' : 'maximize-2'}
          label={isExpanded ? 'Shrink map' : 'Expand map'}
          onPress={onToggleExpanded}
        />
        {events.length > 0 && (
          <IconButton icon="crosshair" label="Fit to pins" onPress={fitPositions} />
        )}
        {isExpanded && <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />}
        {isExpanded && <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />}
      </View>
      <PinEventsSheet sheet={pinSheet} onOpenEvent={onOpenEvent} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginHorizontal: GUTTER,
    marginBottom: Spacing.xs,
    borderRadius: Radius.xl,
    overflow: 'hidden',
  },
  expandedFrame: { flex: 1, marginBottom: GUTTER },
  // On the left, because the labels of pins extend to the right.
  buttons: { position: 'absolute', top: 6, left: 6 },
  credit: { position: 'absolute', right: Spacing.md, bottom: Spacing.xs, pointerEvents: 'none' },
  notice: {
    position: 'absolute',
    top: '35%',
    alignSelf: 'center',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
