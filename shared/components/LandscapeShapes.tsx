// SVG fragments that the landscape and the empty-state illustration share.
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

interface ShapeProps {
  x: number;
  y: number;
  scale: number;
  fill: string;
}

/** `x` and `y` are the foot of the trunk. */
export function Tree({ x, y, scale, fill }: ShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={fill}>
      <Path d="M0 -48C7 -40 10 -29 10 -21C10 -13 6 -9 0 -9C-6 -9 -10 -13 -10 -21C-10 -29 -7 -40 0 -48Z" />
      <Rect x={-1.1} y={-10} width={2.2} height={10} />
    </G>
  );
}

export function Cloud({ x, y, scale, fill }: ShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={fill}
      opacity={0.65}
      d="M6 0a6 6 0 0 1 0 -12h19a7 7 0 0 1 7 -7h22a7 7 0 0 1 7 7h4a6 6 0 0 1 0 12Z"
    />
  );
}
