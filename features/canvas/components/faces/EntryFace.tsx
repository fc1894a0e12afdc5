import { isCompletableType } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRing } from '@/features/boards/components/CheckRing';
import { Icon } from '@/shared/components/Icon';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { CanvasText, FaceControl, type FaceProps } from './FaceParts';

const ROW_MARGIN = 6;

/** A card as a row of its collection. */
export function EntryFace({ face }: FaceProps): ReactElement {
  const styles = useStyles();
  const { item, node } = face;
  const { type = 'todo', status = 'open', title = node.element.content.text ?? '' } = item ?? {};
  const isDone = status === 'done';
  return (
    <View style={styles.row}>
      {isCompletableType(type) ? (
        <FaceControl
          face={face}
          part="checkbox"
          role="checkbox"
          aria-checked={isDone}
          label={`Complete ${title}`}
          style={styles.leading}
        >
          <CheckRing isChecked={isDone} />
        </FaceControl>
      ) : (
        <View style={styles.leading}>
          <Icon
            name={ITEM_TYPE_APPEARANCE[type].icon}
            size={18}
            color={ITEM_TYPE_APPEARANCE[type].color}
          />
        </View>
      )}
      <FaceControl face={face} label={title || 'New item'} style={styles.body}>
        <CanvasText
          numberOfLines={1}
          color={status === 'open' ? 'textPrimary' : 'textSecondary'}
          style={isDone && styles.doneTitle}
        >
          {face.isEditingText ? '' : title}
        </CanvasText>
      </FaceControl>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: ROW_MARGIN,
    marginVertical: Spacing.xxs,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  leading: { width: MIN_TOUCH_TARGET - ROW_MARGIN, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, justifyContent: 'center', paddingRight: Spacing.sm },
  doneTitle: { textDecorationLine: 'line-through' },
}));
