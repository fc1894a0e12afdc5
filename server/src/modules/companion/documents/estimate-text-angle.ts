import sharp from 'sharp';

const SAMPLE_SIZE = 700;
const BACKGROUND_BLUR_SIGMA = 4;
const MIN_INK_CONTRAST_RATIO = 0.2;
const MAX_TILT_DEGREES = 30;
const TILT_STEP_DEGREES = 0.5;
const BIN_WIDTH = 2;
const NEIGHBOR_DISTANCES = [6, 10, 14, 20];
// Most photos are upright, so a close result counts as level.
const MIN_SIDEWAYS_RATIO = 1.15;

interface Point {
  x: number;
  y: number;
}

/** Returns the pixels that are darker than their surroundings, which holds in shadow too. */
async function findInkPoints(image: Buffer): Promise<Point[]> {
  const sample = sharp(image).resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'inside' }).grayscale().raw();
  const { data, info } = await sample.clone().toBuffer({ resolveWithObject: true });
  const background = await sample.blur(BACKGROUND_BLUR_SIGMA).toBuffer();
  const points: Point[] = [];
  data.forEach((brightness, index) => {
    if (brightness < (background[index] ?? 0) * (1 - MIN_INK_CONTRAST_RATIO))
      points.push({ x: index % info.width, y: Math.floor(index / info.width) });
  });
  return points;
}

function getUnitVector(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.cos(radians), y: Math.sin(radians) };
}

/** Counts the ink in parallel bands at `degrees`. Neighbouring counts differ most when the bands follow the lines of text. */
function scoreAlignment(points: Point[], degrees: number): number {
  const { x: cosine, y: sine } = getUnitVector(degrees);
  const maxDistance = 2 * SAMPLE_SIZE;
  const counts = new Int32Array((2 * maxDistance) / BIN_WIDTH);
  for (const { x, y } of points) {
    const index = Math.round((y * cosine - x * sine + maxDistance) / BIN_WIDTH);
    counts[index] = (counts[index] ?? 0) + 1;
  }
  return counts.reduce((score, count, index) => score + (count - (counts[index - 1] ?? 0)) ** 2, 0);
}

/** Returns the angle from the nearest quarter turn, which the margins and the page's edges share with the lines. */
function estimateTilt(points: Point[]): number {
  let best = { degrees: 0, score: 0 };
  for (let degrees = -MAX_TILT_DEGREES; degrees <= MAX_TILT_DEGREES; degrees += TILT_STEP_DEGREES) {
    const score = scoreAlignment(points, degrees) + scoreAlignment(points, degrees + 90);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

/** Counts the ink that has more ink a few letters away at `degrees`. There is more along a line than across it. */
function countNeighbors(points: Point[], degrees: number): number {
  const { x: stepX, y: stepY } = getUnitVector(degrees);
  const getKey = (x: number, y: number): number => Math.round(y) * SAMPLE_SIZE + Math.round(x);
  const inkKeys = new Set(points.map(({ x, y }) => getKey(x, y)));
  return NEIGHBOR_DISTANCES.flatMap((distance) =>
    points.filter(({ x, y }) => inkKeys.has(getKey(x + distance * stepX, y + distance * stepY))),
  ).length;
}

/** Returns the clockwise angle of the lines of text in `image`, in degrees. It cannot tell upright from upside down. */
export async function estimateTextAngle(image: Buffer): Promise<number> {
  const points = await findInkPoints(image);
  const tilt = estimateTilt(points);
  return countNeighbors(points, tilt + 90) > countNeighbors(points, tilt) * MIN_SIDEWAYS_RATIO
    ? tilt + 90
    : tilt;
}
