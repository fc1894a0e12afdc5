import { getScreenOffset } from '@/shared/utils/mercator';
import { getWorldOutlines } from '@/shared/utils/worldOutlines';
import { createPinIndex, listPins } from '../utils/clusterPins';
import { fitCamera } from '../utils/fitCamera';

const SIZE = { width: 360, height: 200 };
const LISBON = [-9.14, 38.71];
const MADRID = [-3.69, 40.41];
const FIJI = [178.44, -18.14];
const SAMOA = [-171.76, -13.83];

function listPinCounts(positions, camera) {
  const events = positions.map(([lng, lat], index) => ({
    id: String(index),
    place: { lng, lat, label: '' },
  }));
  return listPins(createPinIndex(events), camera, SIZE).map((pin) => pin.events.length);
}

it('fits every position inside the map', () => {
  const camera = fitCamera([LISBON, MADRID], SIZE, 17);

  for (const { x, y } of [LISBON, MADRID].map((position) => getScreenOffset(position, camera))) {
    expect(Math.abs(x)).toBeLessThan(SIZE.width / 2);
    expect(Math.abs(y)).toBeLessThan(SIZE.height / 2);
  }
});

it('stops at maxZoom for a single position', () => {
  expect(fitCamera([LISBON], SIZE, 5).zoom).toBe(5);
});

it('fits across the antimeridian when that is the short way', () => {
  expect(fitCamera([FIJI, SAMOA], SIZE, 17).center[0]).toBeCloseTo(-176.66);
});

it('keeps the camera on the map for a position at a pole', () => {
  expect(fitCamera([[0, 90]], SIZE, 5).center[1]).toBeCloseTo(85.05);
});

it('lists the pins on both sides of the antimeridian', () => {
  expect(listPinCounts([FIJI, SAMOA], fitCamera([FIJI, SAMOA], SIZE, 17))).toEqual([1, 1]);
});

it('clusters nearby events when zoomed out', () => {
  expect(listPinCounts([LISBON, MADRID], { center: LISBON, zoom: 0 })).toEqual([2]);
});

it('keeps events with equal coordinates in one pin at the closest zoom', () => {
  expect(listPinCounts([LISBON, LISBON], { center: LISBON, zoom: 17 })).toEqual([2]);
});

it('has no coastline edge that spans the world', () => {
  const rings = getWorldOutlines().land.coordinates.flat();

  const jumps = rings.flatMap((ring) =>
    ring.filter(
      ([lng, lat], index) => index > 0 && lat > -90 && Math.abs(lng - ring[index - 1][0]) > 180,
    ),
  );

  expect(rings.length).toBeGreaterThan(100);
  expect(jumps).toEqual([]);
});
