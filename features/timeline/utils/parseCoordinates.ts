import { normalizeNumerals } from '@dayleaf/core/records';
import type { Place } from '@/shared/api/generated';

type Coordinates = Pick<Place, 'lat' | 'lng'>;
type CoordinateResult = { coordinates: Coordinates } | { error: string };

interface Angle {
  degrees: number;
  /** Null when no hemisphere letter says which axis the angle is on. */
  axis: keyof Coordinates | null;
}

const MAX_TYPED_LENGTH = 120;
const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;

// Each pattern captures latitude, then longitude. A link's marker comes before its map centre.
const LINK_PATTERNS = [
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|ll|coordinate|destination|center)=${DECIMAL}, ?${DECIMAL}`,
  String.raw`(?:^geo:|/@|/place/|/search/)${DECIMAL}, ?${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source));

const AMOUNT = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([nsew])? ?([+-])? ?${AMOUNT}(?: ?°(?: ?${AMOUNT}(?: ?'(?: ?${AMOUNT} ?"?)?)?)?)? ?([nsew])?$`,
);
const LATITUDE_LABEL = /"?\blat(?:itude)?\b"? ?[:=]?/;
const LONGITUDE_LABEL = /"?\b(?:longitude|long?|lng)\b"? ?[:=]?/;

function normalizeText(text: string): string {
  // These look-alikes of the degree and prime signs would not survive NFKC.
  const withPlainSigns = text.replace(/[º˚]/g, '°').replace(/[′’‘´]/g, "'");
  return normalizeNumerals(withPlainSigns.replace(/[″”“]|''/g, '"'))
    .toLowerCase()
    .replace(/[\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = [degreesText, minutesText, secondsText].map(
    (amount = '0') => Number(amount.replace(',', '.')),
  );
  if ((prefix && suffix) || minutes >= 60 || seconds >= 60) return null;

  const hemisphere = prefix ?? suffix;
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const signedDegrees = isNegative ? -magnitude : magnitude;
  if (hemisphere === undefined) return { degrees: signedDegrees, axis: null };
  return { degrees: signedDegrees, axis: 'ns'.includes(hemisphere) ? 'lat' : 'lng' };
}

/** Tries each separator in `text`, since a comma or space can also be part of an angle. */
function parseAnglePair(text: string): Coordinates | null {
  const isLongitudeLabelFirst =
    LONGITUDE_LABEL.test(text) && text.search(LONGITUDE_LABEL) < text.search(LATITUDE_LABEL);
  const pairText = text
    .replace(LATITUDE_LABEL, '')
    .replace(LONGITUDE_LABEL, '')
    .replace(/north|south|east|west/g, (direction) => direction.charAt(0))
    .replace(/[()[\]{}]/g, '');
  // "38,71,9" could be 38.71 and 9, or 38 and 71.9.
  if (/^-?\d+,\d+,\d+$/.test(pairText)) return null;

  for (const { index } of pairText.matchAll(/[,;/ ]/g)) {
    const first = parseAngle(pairText.slice(0, index));
    const second = parseAngle(pairText.slice(index + 1));
    if (!first || !second || (first.axis !== null && first.axis === second.axis)) continue;
    return isLongitudeLabelFirst || first.axis === 'lng' || second.axis === 'lat'
      ? { lat: second.degrees, lng: first.degrees }
      : { lat: first.degrees, lng: second.degrees };
  }
  return null;
}

function parseLink(link: string): Coordinates | null {
  const decodedLink = link.replaceAll('%2c', ',').replace(/%20|\+/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Six decimal places are about 10 cm. Adding 0 turns -0 into 0. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6)) + 0;
}

function validateRange({ lat, lng }: Coordinates): CoordinateResult {
  if (Math.abs(lng) > 180) return { error: 'Longitude must be between −180 and 180.' };
  if (Math.abs(lat) <= 90)
    return { coordinates: { lat: roundDegrees(lat), lng: roundDegrees(lng) } };
  const isValidIfSwapped = Math.abs(lat) <= 180 && Math.abs(lng) <= 90;
  const hint = isValidIfSwapped ? ' Are the two numbers the wrong way round?' : '';
  return { error: `Latitude must be between −90 and 90.${hint}` };
}

/** Parses decimal degrees, degrees with minutes and seconds, or a map link. `error` is written for the user. */
export function parseCoordinates(input: string): CoordinateResult {
  const text = normalizeText(input);
  if (/^geo:|:\/\//.test(text)) {
    const coordinates = parseLink(text);
    return coordinates
      ? validateRange(coordinates)
      : { error: 'This link has no coordinates in it. Copy them from your map app instead.' };
  }
  const coordinates = text.length <= MAX_TYPED_LENGTH ? parseAnglePair(text) : null;
  return coordinates
    ? validateRange(coordinates)
    : { error: 'Enter latitude and longitude, like 38.71, -9.14.' };
}
