import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type WorldAtlas = Topology<Record<'land' | 'countries', GeometryCollection>>;

interface WorldOutlines {
  land: MultiPolygon;
  /** Borders between countries, without coasts. */
  borders: MultiLineString;
}

const POLAR_LATITUDE = -89;

let outlines: WorldOutlines | undefined;

/** The atlas ends Antarctica with a ring around the pole, which a Mercator map cannot show. */
function isPolarRing(ring: Position[]): boolean {
  return ring.every(([, lat = 0]) => lat < POLAR_LATITUDE);
}

/**
 * world-atlas is spherical: a ring that crosses the antimeridian jumps from 180 to -180, which a
 * flat map draws as a band around the world. This continues such a ring past ±180 instead.
 */
function unwrapRing(ring: Position[]): Position[] {
  const [startLng = 0, startLat = 0] = ring[0] ?? [];
  let previousLng = startLng;
  const positions = ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
  // Antarctica's coast ends a full turn from its start, so it closes through the pole.
  if (Math.abs(previousLng - startLng) > 180)
    positions.push([previousLng, -90], [startLng, -90], [startLng, startLat]);
  return positions;
}

/** Three decimals are finer than the data, and halve the JSON that crosses to the native map. */
function roundPositions(positions: Position[]): Position[] {
  return positions.map((position) => position.map((degrees) => Math.round(degrees * 1000) / 1000));
}

function decodeOutlines(atlas: WorldAtlas): WorldOutlines {
  const polygons = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  );
  const planarPolygons = polygons.map((rings) =>
    rings.filter((ring) => !isPolarRing(ring)).map((ring) => roundPositions(unwrapRing(ring))),
  );
  const borders = mesh(atlas, atlas.objects.countries, (left, right) => left !== right);
  return {
    land: { type: 'MultiPolygon', coordinates: planarPolygons },
    borders: { type: 'MultiLineString', coordinates: borders.coordinates.map(roundPositions) },
  };
}

/** Returns Natural Earth's 1:50m outlines. They are loaded on first use, to keep them out of startup. */
export function getWorldOutlines(): WorldOutlines {
  outlines ??= decodeOutlines(require('world-atlas/countries-50m.json'));
  return outlines;
}
