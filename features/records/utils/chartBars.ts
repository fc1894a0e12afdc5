import { scaleBand, scaleLinear } from 'd3-scale';

const BAR_PADDING = 0.36;
const MAX_CORNER_RADIUS = 6;
/** Keeps a week that sums to 0 visible. */
const MIN_BAR_HEIGHT = 2;

function createBarPath(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 3, height / 2);
  const createCorner = (directionX: number, directionY: number): string =>
    `a${radius} ${radius} 0 0 1 ${directionX * radius} ${directionY * radius}`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${createCorner(1, 1)}` +
    `V${y + height - radius}${createCorner(-1, 1)}H${x + radius}${createCorner(-1, -1)}` +
    `V${y + radius}${createCorner(1, -1)}Z`
  );
}

/** Returns an SVG path for each of `sums`, on a scale of their own that includes 0. */
export function layOutBars(
  sums: number[],
  width: number,
  height: number,
): { barPaths: string[]; baselineY: number } {
  const minSum = Math.min(0, ...sums);
  const maxSum = Math.max(0, ...sums);
  const scaleX = scaleBand(sums.keys(), [0, width])
    .paddingInner(BAR_PADDING)
    .paddingOuter(BAR_PADDING / 2);
  const scaleY = scaleLinear([minSum, minSum === maxSum ? 1 : maxSum], [height, 0]);
  const baselineY = scaleY(0);

  const barPaths = sums.map((sum, index) => {
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(scaleY(sum) - baselineY));
    const y = sum < 0 ? baselineY : Math.max(0, baselineY - barHeight);
    return createBarPath(scaleX(index) ?? 0, y, scaleX.bandwidth(), barHeight);
  });
  return { barPaths, baselineY };
}
