import type { Place } from '@/shared/api/generated';

function formatDegrees(degrees: number, fractionDigits: number): string {
  return `${Number(Math.abs(degrees).toFixed(fractionDigits))}°`;
}

/** Returns "38.71° N, 9.14° W", which `parseCoordinates` reads back. */
export function formatCoordinates(
  { lat, lng }: Pick<Place, 'lat' | 'lng'>,
  fractionDigits = 6,
): string {
  const latitude = `${formatDegrees(lat, fractionDigits)} ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${formatDegrees(lng, fractionDigits)} ${lng < 0 ? 'W' : 'E'}`;
}

/** Returns the label of `place`, or short coordinates when it has none. */
export function formatPlace(place: Place): string {
  return place.label || formatCoordinates(place, 2);
}
