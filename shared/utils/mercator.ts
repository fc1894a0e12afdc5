/** Longitude, then latitude, in degrees, as in GeoJSON. */
export type LngLat = [lng: number, lat: number];

/** A Web Mercator position. The world spans 0 to 1 on both axes, from its north-west corner. */
export type WorldPoint = [x: number, y: number];

export interface MapCamera {
  center: LngLat;
  zoom: number;
}

/** The width of the world in points at zoom 0, as in MapLibre. */
export const BASE_WORLD_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getWorldSize(zoom: number): number {
  return BASE_WORLD_SIZE * 2 ** zoom;
}

export function projectToWorld([lng, lat]: LngLat): WorldPoint {
  const clampedLatitude = Math.min(Math.max(lat, -MAX_MERCATOR_LATITUDE), MAX_MERCATOR_LATITUDE);
  const mercatorY = Math.asinh(Math.tan(clampedLatitude * RADIANS_PER_DEGREE));
  return [lng / 360 + 0.5, 0.5 - mercatorY / (2 * Math.PI)];
}

/** `x` wraps around the antimeridian. */
export function unprojectFromWorld([x, y]: WorldPoint): LngLat {
  const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return [(x - Math.floor(x) - 0.5) * 360, latitude];
}

/** Returns the distance in points from the centre of `camera` to `lngLat`, the short way round the world. */
export function getScreenOffset(lngLat: LngLat, camera: MapCamera): { x: number; y: number } {
  const [x, y] = projectToWorld(lngLat);
  const [centerX, centerY] = projectToWorld(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return { x: (x - centerX - Math.round(x - centerX)) * worldSize, y: (y - centerY) * worldSize };
}
