import { useId, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LandscapeColors, type TimeOfDay } from '@/shared/constants/landscapeColors';
import { useTheme } from '@/shared/hooks/useTheme';
import { Cloud, Tree } from './LandscapeShapes';

const HILLS_WIDTH = 390;
const HILLS_HEIGHT = 84;
const FADE_HEIGHT = 46;

/** How far the sun's centre is above the hills. */
const SUN_ELEVATIONS: Record<TimeOfDay, number> = {
  morning: 0,
  afternoon: 10,
  evening: -6,
  night: 3,
};

/** Positions as fractions of the sky's width and height. */
const STARS = [
  [0.08, 0.16],
  [0.19, 0.3],
  [0.31, 0.12],
  [0.44, 0.26],
  [0.53, 0.62],
  [0.64, 0.14],
  [0.76, 0.28],
  [0.86, 0.1],
  [0.95, 0.26],
  [0.36, 0.84],
  [0.06, 0.88],
] as const;

/** The header picture. It spans the window, and its last points fade into the background. */
export function Landscape({
  timeOfDay,
  height,
}: {
  timeOfDay: TimeOfDay;
  height: number;
}): ReactElement {
  const { width } = useWindowDimensions();
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const { sky, hills, tree, sun, cloud } = LandscapeColors[colorScheme][timeOfDay];
  const horizonY = height - HILLS_HEIGHT;
  const sunCenter = { cx: width - 108, cy: horizonY - SUN_ELEVATIONS[timeOfDay] };

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={`${gradientId}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset={horizonY / height} stopColor={sky[1]} />
        </LinearGradient>
        <LinearGradient id={`${gradientId}fade`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.96" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height - 1} fill={`url(#${gradientId}sky)`} />
      {timeOfDay === 'night' ? (
        STARS.map(([x, y]) => (
          <Circle key={x} cx={x * width} cy={y * horizonY} r={1} fill={cloud} opacity={0.85} />
        ))
      ) : (
        <Cloud x={width * 0.46} y={horizonY * 0.26} scale={1} fill={cloud} />
      )}
      <Circle {...sunCenter} r={27} fill={sun} opacity={0.25} />
      <Circle {...sunCenter} r={17} fill={sun} />
      <G transform={`translate(0 ${horizonY}) scale(${width / HILLS_WIDTH} 1)`}>
        <Path
          fill={hills[0]}
          d="M0 12C40 -4 78 -2 122 10C170 23 214 6 262 8C306 10 346 -2 390 4V83H0Z"
        />
        <Path fill={hills[1]} d="M0 34C52 18 104 22 160 30C226 40 300 14 390 26V83H0Z" />
        <Path fill={hills[2]} d="M0 56C70 40 130 56 204 50C270 45 330 34 390 44V83H0Z" />
      </G>
      <Tree x={width - 57} y={horizonY + 33} scale={0.74} fill={tree} />
      <Tree x={width - 39} y={horizonY + 35} scale={1} fill={tree} />
      <Tree x={width - 21} y={horizonY + 37} scale={0.66} fill={tree} />
      <Rect
        y={height - FADE_HEIGHT}
        width={width}
        height={FADE_HEIGHT}
        fill={`url(#${gradientId}fade)`}
      />
    </Svg>
  );
}
