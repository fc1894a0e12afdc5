import { MIND_NODE_METRICS } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius, Spacing } from '@/shared/constants/layout';
import { getElementLabel, getElementTitle } from '../../utils/elementKinds';
import {
  CanvasText,
  ElementText,
  FaceControl,
  useElementColors,
  type FaceProps,
} from './FaceParts';

const COUNT_SIZE = 24;

export function MindNodeFace({ face }: FaceProps): ReactElement {
  const { element, frame, contentCount } = face.node;
  const { fill, stroke } = useElementColors(face.node);
  return (
    <>
      <FaceControl
        face={face}
        label={getElementLabel(element)}
        style={[styles.node, { backgroundColor: fill, borderColor: stroke }]}
      >
        <ElementText
          face={face}
          variant={face.node.connector ? 'label' : 'bodyStrong'}
          align="center"
        />
      </FaceControl>
      {element.collapsed && contentCount > 0 && (
        <FaceControl
          face={face}
          part="collapseToggle"
          label={`Expand ${getElementTitle(element)}`}
          style={[styles.toggle, { left: frame.w }]}
        >
          <View style={[styles.stem, { backgroundColor: stroke }]} />
          <View style={[styles.count, { backgroundColor: stroke }]}>
            <CanvasText variant="footnote" color="surface">
              {contentCount}
            </CanvasText>
          </View>
        </FaceControl>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  node: {
    flex: 1,
    justifyContent: 'center',
    // Part of the padding absorbs an estimate of the text's width that falls short.
    paddingHorizontal: MIND_NODE_METRICS.paddingX - Spacing.xs,
    borderRadius: Radius.xl,
    borderWidth: 1.5,
  },
  toggle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2 * COUNT_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  stem: { width: Spacing.sm, height: 2 },
  count: {
    minWidth: COUNT_SIZE,
    height: COUNT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
  },
});
