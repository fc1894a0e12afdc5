import fc from 'fast-check';
import { formatCoordinates } from '../utils/formatPlace';
import { parseCoordinates } from '../utils/parseCoordinates';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

it.each([
  '38.71, -9.14',
  '38.71,-9.14',
  ' 38.71   −9.14\n',
  '(+38.71, -9.14)',
  '38,71, -9,14',
  '38,71; -9,14',
  '38.71° N, 9.14° W',
  '38,71° N, 9,14° W',
  '38.71n 9.14w',
  'N 38.71 W 9.14',
  '9.14 West, 38.71 North',
  '38°42\'36.0"N 9°08\'24.0"W',
  '38º 42′ 36″ N, 9º 8′ 24″ W',
  'N 38° 42.600 W 009° 08.400',
  'Latitude: 38.71, Longitude: -9.14',
  '{"lng": -9.14, "lat": 38.71}',
  'geo:38.71,-9.14?z=12',
  'https://maps.apple.com/?ll=38.71%2C-9.14&q=Lisbon',
  'https://www.google.com/maps/@38.71,-9.14,15z',
  'https://www.google.com/maps/place/Lisbon/@38.7,-9.2,12z/data=!3d38.71!4d-9.14',
  'https://www.openstreetmap.org/#map=15/38.71/-9.14',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 38.71, lng: -9.14 } });
});

it.each(['48,85 2,35', '48,85,2,35'])('reads the decimal commas in %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 48.85, lng: 2.35 } });
});

it.each([
  ['95, 100', 'Latitude must be between −90 and 90.'],
  ['10, -180.5', 'Longitude must be between −180 and 180.'],
  ['139.69, 35.68', 'the wrong way round'],
  ['https://maps.app.goo.gl/abc123', 'This link has no coordinates'],
])('explains what is wrong with %s', (text, expectedMessage) => {
  expect(parseCoordinates(text)).toEqual({ error: expect.stringContaining(expectedMessage) });
});

it.each(['', 'Lisbon', '38.71', '38,71,9', '1, 2, 3', '38 N, 9 S', "38°75' N, 9° W"])(
  'rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toEqual({
      error: expect.stringContaining('Enter latitude and longitude'),
    });
  },
);

it('returns an error or coordinates in range for any text', () => {
  const nearMisses = fc.string({
    unit: fc.constantFrom(...'0189.,; -°\'"NSEW', 'geo:', 'lat'),
    maxLength: 20,
  });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearMisses), (text) => {
      const result = parseCoordinates(text);
      return (
        'error' in result ||
        (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lng) <= 180)
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads back what formatCoordinates writes', () => {
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        coordinates: { lat, lng },
      });
    }),
    PROPERTY_OPTIONS,
  );
});
