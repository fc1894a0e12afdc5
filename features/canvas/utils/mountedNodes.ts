import { doFramesIntersect, getFrameUnion, type Frame } from '@dayleaf/core/board';
import type { CanvasNode } from '../canvasTypes';

/** With more nodes than this near a zoomed-out viewport, plain shapes stand in for them. */
const MAX_ZOOMED_OUT_NODE_COUNT = 150;
/** Bounds the cost of a pile of elements, of which only those in front can be seen. */
const MAX_MOUNTED_NODE_COUNT = 400;

interface MountedNodes {
  nodes: CanvasNode[];
  showsPlaceholders: boolean;
}

/** Selects the nodes that are, or whose connector is, in the region that `getRegion` gives for them. */
export function selectMountedNodes(
  allNodes: readonly CanvasNode[],
  getRegion: (elementId: string) => Frame,
  isZoomedOut: boolean,
): MountedNodes {
  const nodes = allNodes.filter(({ element, frame, connector }) =>
    doFramesIntersect(
      getRegion(element.id),
      connector ? getFrameUnion(frame, { ...connector.start, w: 0, h: 0 }) : frame,
    ),
  );
  const showsPlaceholders = isZoomedOut && nodes.length > MAX_ZOOMED_OUT_NODE_COUNT;
  return {
    nodes: showsPlaceholders ? nodes : nodes.slice(-MAX_MOUNTED_NODE_COUNT),
    showsPlaceholders,
  };
}
