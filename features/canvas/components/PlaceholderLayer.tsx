import type { Frame } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GridDotColors } from '@/shared/constants/canvasColors';
import { useTheme } from '@/shared/hooks/useTheme';
import { groupBy } from '@/shared/utils/collections';
import type { CanvasNode } from '../canvasTypes';
import type { DragState } from '../hooks/useDragTracker';
import { getElementColors } from '../utils/elementColors';
import type { LayerProps } from './ElementLayer';

/** The longer side of the SVG, which is scaled up to cover its region. */
const SURFACE_SIZE = 900;

interface PlaceholderSurfaceProps {
  nodes: CanvasNode[];
  region: Frame;
  drag?: SharedValue<DragState>;
  getFill(node: CanvasNode): string;
}

function getRectanglesPath(nodes: CanvasNode[]): string {
  return nodes.map(({ frame: { x, y, w, h } }) => `M${x} ${y}h${w}v${h}h${-w}Z`).join('');
}

function PlaceholderSurface({
  nodes,
  region,
  drag,
  getFill,
}: PlaceholderSurfaceProps): ReactElement {
  const { x, y, w, h } = region;
  const scale = Math.max(w, h) / SURFACE_SIZE;
  const dragStyle = useAnimatedStyle(() => {
    const offset = drag?.get().offset ?? { x: 0, y: 0 };
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.surface, dragStyle]}>
      <View
        testID="canvas-placeholders"
        style={[styles.surface, { left: x, top: y, transform: [{ scale }] }]}
      >
        <Svg width={w / scale} height={h / scale} viewBox={`${x} ${y} ${w} ${h}`}>
          {[...groupBy(nodes, getFill)].map(([fill, filledNodes]) => (
            <Path key={fill} d={getRectanglesPath(filledNodes)} fill={fill} />
          ))}
        </Svg>
      </View>
    </Animated.View>
  );
}

/** Draws any number of elements as plain rectangles, with one path for each colour. */
export function PlaceholderLayer({ canvas, nodes, drag, matches }: LayerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { dragSession, editing, viewport } = canvas;
  const isMoving = (node: CanvasNode): boolean =>
    dragSession?.moving.elementIds.has(node.element.id) ?? false;

  function getFill(node: CanvasNode): string {
    if (editing?.selectedIds.has(node.element.id)) return colors.accent;
    if (matches?.elementIds.has(node.element.id)) return colors.warning;
    const { fill } = getElementColors(node, colorScheme);
    return fill === colors.surface ? GridDotColors[colorScheme] : fill;
  }

  return (
    <>
      <PlaceholderSurface
        nodes={nodes.filter((node) => !isMoving(node))}
        region={viewport.mountedArea.region}
        getFill={getFill}
      />
      {dragSession?.mode === 'move' && (
        <PlaceholderSurface
          nodes={nodes.filter(isMoving)}
          region={dragSession.startRegion}
          drag={drag}
          getFill={getFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    transformOrigin: 'left top',
  },
});
