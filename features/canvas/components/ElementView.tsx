import { dequal } from 'dequal';
import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import type { ElementKind } from '@/shared/api/generated';
import { Radius, Shadow } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { DragState } from '../hooks/useDragTracker';
import { getMinSize, getResizedSize, isCollectionEntry } from '../utils/elementKinds';
import { ConnectorCurve } from './faces/ConnectorCurve';
import { ContainerFace } from './faces/ContainerFace';
import { DrawingFace } from './faces/DrawingFace';
import { EntryFace } from './faces/EntryFace';
import type { FaceProps } from './faces/FaceParts';
import { ItemCardFace } from './faces/ItemCardFace';
import { MindNodeFace } from './faces/MindNodeFace';
import { StickyFace } from './faces/StickyFace';
import { TableFace } from './faces/TableFace';

const OUTLINE_OFFSET = 4;
const HANDLE_SIZE = 18;
const SETTLE_TIMING = { duration: FADE_DURATION_MS };

const FACES: Record<ElementKind, { Face: ComponentType<FaceProps>; radius: number }> = {
  card: { Face: ItemCardFace, radius: Radius.md },
  sticky: { Face: StickyFace, radius: 4 },
  table: { Face: TableFace, radius: Radius.md },
  mindNode: { Face: MindNodeFace, radius: Radius.xl },
  drawing: { Face: DrawingFace, radius: Radius.md },
  section: { Face: ContainerFace, radius: Radius.lg },
  collection: { Face: ContainerFace, radius: Radius.lg },
};

/** A `lifted` element is under the finger or selected with it; a `carried` one is inside a lifted one. */
export type DragRole = 'lifted' | 'carried' | 'resized';

interface ElementViewProps extends FaceProps {
  match: 'active' | 'other' | undefined;
  dragRole: DragRole | undefined;
  /** Given only with a `dragRole`, so that a drag costs the other elements nothing. */
  drag: SharedValue<DragState> | undefined;
  /** The viewport's scale, given only to the element that shows the resize handle. */
  handleScale: SharedValue<number> | undefined;
}

function ResizeHandle({ scale }: { scale: SharedValue<number> }): ReactElement {
  const constantSizeStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
  return <Animated.View testID="resize-handle" style={[useStyles().handle, constantSizeStyle]} />;
}

function UnmemoizedElementView({
  face,
  match,
  dragRole,
  drag,
  handleScale,
}: ElementViewProps): ReactElement {
  const styles = useStyles();
  const { node } = face;
  const { x, y, w, h } = node.frame;
  const { Face, radius } = isCollectionEntry(node)
    ? { Face: EntryFace, radius: Radius.sm }
    : FACES[node.element.kind];
  const minSize = dragRole === 'resized' ? getMinSize(node) : null;
  // A connector is drawn for the final positions of both of its nodes.
  const isAnimated = node.element.kind !== 'mindNode';

  // The whole frame is in one animated style, so a drop swaps the offset for the new position atomically.
  const frameStyle = useAnimatedStyle(() => {
    const offset = drag?.get().offset;
    const size = offset && minSize ? getResizedSize({ w, h }, offset, minSize) : { w, h };
    const shift = offset && !minSize ? offset : { x: 0, y: 0 };
    const isSettling = isAnimated && !offset;
    return {
      width: size.w,
      height: size.h,
      transform: [
        { translateX: isSettling ? withTiming(x, SETTLE_TIMING) : x + shift.x },
        { translateY: isSettling ? withTiming(y, SETTLE_TIMING) : y + shift.y },
      ],
    };
  });

  const isMoving = dragRole === 'lifted' || dragRole === 'carried';
  const outlineShape = [
    styles.outline,
    isCollectionEntry(node) && styles.entryOutline,
    { borderRadius: radius + OUTLINE_OFFSET },
  ];
  return (
    <Animated.View
      testID="canvas-element"
      style={[styles.element, isMoving && styles.moving, frameStyle]}
    >
      {node.connector && dragRole !== 'lifted' && (
        <ConnectorCurve node={node} connector={node.connector} />
      )}
      {dragRole === 'lifted' && <View style={[styles.shadow, { borderRadius: radius }]} />}
      {match && (
        <View
          testID={`${match}-match`}
          style={[outlineShape, styles.match, match === 'active' && styles.activeMatch]}
        />
      )}
      <Face face={face} />
      {face.isSelected && <View style={outlineShape} />}
      {handleScale && <ResizeHandle scale={handleScale} />}
    </Animated.View>
  );
}

/** Each layout creates new nodes, so props are compared by value. */
export const ElementView = memo(UnmemoizedElementView, dequal);

const useStyles = createThemedStyles((colors) => ({
  element: { position: 'absolute', top: 0, left: 0 },
  moving: { zIndex: 1 },
  shadow: { position: 'absolute', inset: 0, boxShadow: Shadow.floating },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_OFFSET,
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: colors.accent,
  },
  entryOutline: { inset: 0, marginHorizontal: OUTLINE_OFFSET },
  match: {
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.warningBackground,
  },
  activeMatch: { backgroundColor: colors.warning },
  handle: {
    position: 'absolute',
    right: -HANDLE_SIZE / 2,
    bottom: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: Radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: Shadow.control,
  },
}));
