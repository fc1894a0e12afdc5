import type { ReactElement } from 'react';
import { CardFace } from '@/features/boards/components/CardFace';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { countFittingTitleLines, getCardHeight } from '../../utils/cardMetrics';
import { ElementText, FaceControl, type FaceProps } from './FaceParts';

export function ItemCardFace({ face }: FaceProps): ReactElement {
  const styles = useStyles();
  const { item, node } = face;
  const { w, h } = node.frame;
  const title = item?.title ?? node.element.content.text;
  return (
    <FaceControl
      face={face}
      label={`${title || 'New card'}${item?.status === 'done' ? ', done' : ''}`}
      style={styles.frame}
    >
      {item && (
        <CardFace
          item={item}
          allowFontScaling={false}
          maxTitleLineCount={countFittingTitleLines(h)}
          // The title comes first. The gap moves badges that would be cut in half out of the frame.
          style={[styles.content, getCardHeight(item.title, w) > h && { gap: h }]}
        />
      )}
      {!item && title ? (
        <ElementText face={face} variant="bodyMedium" style={styles.draftTitle} />
      ) : null}
    </FaceControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    paddingBottom: Spacing.sm,
    borderRadius: Radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, paddingBottom: 0, borderWidth: 0 },
  draftTitle: { padding: Spacing.md },
}));
