import { STICKY_METRICS } from '@dayleaf/core/board';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { STICKY_SHADOW } from '@/shared/constants/canvasColors';
import { getElementLabel } from '../../utils/elementKinds';
import { ElementText, FaceControl, useElementColors, type FaceProps } from './FaceParts';

const TILT_DEGREES = [-2, 1.5, -1, 1];

export function StickyFace({ face }: FaceProps): ReactElement {
  const { element } = face.node;
  const { fill } = useElementColors(face.node);
  // A note straightens to line up with its outline and its editor.
  const isStraight = face.isSelected || face.isEditingText;
  const tiltDegrees = isStraight ? 0 : TILT_DEGREES[element.id.charCodeAt(0) % TILT_DEGREES.length];
  return (
    <FaceControl
      face={face}
      label={getElementLabel(element)}
      style={[styles.note, { backgroundColor: fill, transform: [{ rotate: `${tiltDegrees}deg` }] }]}
    >
      <ElementText face={face} variant="handwriting" />
    </FaceControl>
  );
}

const styles = StyleSheet.create({
  note: {
    flex: 1,
    padding: STICKY_METRICS.padding,
    paddingBottom: 0,
    borderRadius: 4,
    boxShadow: STICKY_SHADOW,
  },
});
