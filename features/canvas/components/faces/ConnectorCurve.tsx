import { getConnectorPath, type Connector } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CanvasNode } from '../../canvasTypes';
import { useElementColors } from './FaceParts';

const STROKE_WIDTH = 2;
/** Android backs each SVG with a bitmap, so a taller curve is drawn at this height and stretched. */
const MAX_SURFACE_HEIGHT = 480;

/** Drawn relative to the frame of `node`, the connector's child. */
export function ConnectorCurve({
  node,
  connector,
}: {
  node: CanvasNode;
  connector: Connector;
}): ReactElement {
  const { stroke } = useElementColors(node);
  const { start, end } = connector;
  const top = Math.min(start.y, end.y) - STROKE_WIDTH;
  const width = end.x - start.x;
  const height = Math.abs(end.y - start.y) + 2 * STROKE_WIDTH;
  const surfaceHeight = Math.min(height, MAX_SURFACE_HEIGHT);
  const position = { left: start.x - node.frame.x, top: top - node.frame.y };
  return (
    <View
      aria-hidden
      style={[styles.surface, position, { transform: [{ scaleY: height / surfaceHeight }] }]}
    >
      <Svg
        width={width}
        height={surfaceHeight}
        viewBox={`${start.x} ${top} ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={getConnectorPath(connector)}
          fill="none"
          stroke={stroke}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', pointerEvents: 'none', transformOrigin: 'left top' },
});
