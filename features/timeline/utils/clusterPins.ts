import type { BBox } from 'geojson';
import Supercluster from 'supercluster';
import type { PlacedEvent } from '@/repositories/events';
import { MAX_MAP_ZOOM } from '@/services/platform/mapView';
import { MIN_TOUCH_TARGET } from '@/shared/constants/layout';
import {
  BASE_WORLD_SIZE,
  getScreenOffset,
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  type LngLat,
  type MapCamera,
} from '@/shared/utils/mercator';
import type { MapSize } from './fitCamera';

export const PIN_SIZE = MIN_TOUCH_TARGET;
export const MAX_PIN_LABEL_WIDTH = 88;
const PIN_LABEL_HEIGHT = 26;

export type PinIndex = Supercluster<{ event: PlacedEvent }, Record<never, never>>;

export interface Pin {
  id: string;
  lngLat: LngLat;
  /** Latest first. */
  events: PlacedEvent[];
  /** The place label that all of `events` share; empty when they differ. */
  placeLabel: string;
}

export function getEventLngLat({ place }: PlacedEvent): LngLat {
  return [place.lng, place.lat];
}

export function createPinIndex(events: PlacedEvent[]): PinIndex {
  // Clustering at every zoom keeps events with equal coordinates from hiding one another.
  const index: PinIndex = new Supercluster({
    radius: PIN_SIZE * 0.8,
    extent: BASE_WORLD_SIZE,
    maxZoom: MAX_MAP_ZOOM,
  });
  return index.load(
    events.map((event) => ({
      type: 'Feature',
      properties: { event },
      geometry: { type: 'Point', coordinates: getEventLngLat(event) },
    })),
  );
}

/** Returns twice the visible width and height, so that pins are in place before a pan reveals them. */
function getPinBounds({ center, zoom }: MapCamera, { width, height }: MapSize): BBox {
  const worldSize = getWorldSize(zoom);
  const [x, y] = projectToWorld(center);
  const [, south] = unprojectFromWorld([x, y + height / worldSize]);
  const [, north] = unprojectFromWorld([x, y - height / worldSize]);
  const lngMargin = (360 * width) / worldSize;
  return [center[0] - lngMargin, south, center[0] + lngMargin, north];
}

export function listPins(index: PinIndex, camera: MapCamera, size: MapSize): Pin[] {
  return index
    .getClusters(getPinBounds(camera, size), camera.zoom)
    .map(({ geometry, properties }) => {
      const events =
        'event' in properties
          ? [properties.event]
          : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.event);
      events.sort((left, right) => ((left.dueAt ?? '') < (right.dueAt ?? '') ? 1 : -1));
      const [placeLabel = '', ...otherLabels] = new Set(events.map((event) => event.place.label));
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        id: `${events[0]?.id}:${events.length}`,
        lngLat: [lng, lat],
        events,
        placeLabel: otherLabels.length === 0 ? placeLabel : '',
      };
    });
}

/** A label is drawn to the right of its pin, so it needs that space free of the other `pins`. */
export function hasRoomForLabel(pin: Pin, pins: Pin[], zoom: number): boolean {
  return !pins.some((otherPin) => {
    const { x, y } = getScreenOffset(otherPin.lngLat, { center: pin.lngLat, zoom });
    return x > 0 && x < MAX_PIN_LABEL_WIDTH + PIN_SIZE / 2 && Math.abs(y) < PIN_LABEL_HEIGHT;
  });
}
