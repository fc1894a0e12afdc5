import type { ReactElement } from 'react';
import { DrawingView } from '@/features/drawing/components/DrawingView';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { ElementText, FaceControl, type FaceProps } from './FaceParts';

export function DrawingFace({ face }: FaceProps): ReactElement {
  const styles = useStyles();
  const { attachmentId } = face.node.element.content;
  return (
    <FaceControl face={face} label="Drawing" style={styles.frame}>
      {attachmentId ? (
        <DrawingView attachmentId={attachmentId} style={styles.drawing} />
      ) : (
        <ElementText face={face} variant="caption" align="center" />
      )}
    </FaceControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    padding: Spacing.xs,
    borderRadius: Radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  drawing: { flex: 1 },
}));
