import type { Size } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GridDotColors } from '@/shared/constants/canvasColors';
import { useTheme } from '@/shared/hooks/useTheme';
import type { SharedViewport } from '../hooks/useViewport';

const CANVAS_SPACING = 20;
/** The SVG's own spacing. It is only ever enlarged, by less than 2, so it always covers the view. */
const SURFACE_SPACING = 14;
const DOT_SIZE = 1.6;

/** One view-sized surface that shifts by less than a cell, and so looks endless. */
export function DotGrid({
  viewport,
  viewSize,
}: {
  viewport: SharedViewport;
  viewSize: Size;
}): ReactElement {
  const { colorScheme } = useTheme();
  const width = viewSize.w + 2 * SURFACE_SPACING;
  const height = viewSize.h + 2 * SURFACE_SPACING;
  const rowPaths = Array.from(
    { length: Math.ceil(height / SURFACE_SPACING) },
    (_, rowIndex) => `M0 ${rowIndex * SURFACE_SPACING}H${width}`,
  );

  const gridStyle = useAnimatedStyle(() => {
    const exactScale = (viewport.scale.get() * CANVAS_SPACING) / SURFACE_SPACING;
    const scale = exactScale / 2 ** Math.floor(Math.log2(exactScale));
    const spacing = SURFACE_SPACING * scale;
    const x = viewport.x.get();
    const y = viewport.y.get();
    return {
      transform: [
        { translateX: x - Math.ceil(x / spacing) * spacing },
        { translateY: y - Math.ceil(y / spacing) * spacing },
        { scale },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.grid, gridStyle]}>
      <Svg width={width} height={height}>
        <Path
          d={rowPaths.join('')}
          stroke={GridDotColors[colorScheme]}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
          strokeDasharray={[0.01, SURFACE_SPACING - 0.01]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    transformOrigin: 'left top',
  },
});
