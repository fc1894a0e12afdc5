import { getCalendarDate, listAttachmentIds } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DrawingView } from '@/features/drawing/components/DrawingView';
import { ItemActionSheets } from '@/features/items/components/ItemActionSheets';
import { useItemActions, type ItemSheetName } from '@/features/items/hooks/useItemActions';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { getAccessibilityActionProps } from '@/features/items/utils/accessibilityActions';
import { AttachmentImage } from '@/features/photos/components/AttachmentImage';
import type { ItemListEntry } from '@/repositories/items';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { describeMemoBody } from '../utils/memoPreview';
import { MemoPreview } from './MemoPreview';

export const CARD_MARGIN = 6;

export function MemoCard({ entry }: { entry: ItemListEntry }): ReactElement {
  const { item } = entry;
  const styles = useStyles();
  const navigation = useNavigation();
  const { today, timeZone } = useToday();
  const sheets = useSheetState<ItemSheetName>(item.id);
  const actions = useItemActions(entry, sheets.openSheet);
  const [photoId] = item.photos;
  const [drawingId] = photoId ? [] : listAttachmentIds(item.body, ['drawing']);
  const dateText = formatRelativeDate(getCalendarDate(item.updatedAt, timeZone), today);
  const footnote = [dateText, item.tags.map((tag) => `#${tag}`).join(' ')]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Touchable
        aria-label={`${item.title}, ${footnote}`}
        accessibilityHint={describeMemoBody(item.body)}
        {...getAccessibilityActionProps(actions)}
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        onLongPress={() => sheets.openSheet('menu')}
        style={styles.card}
      >
        {photoId ? (
          <AttachmentImage attachmentId={photoId} label="Photo" style={styles.cover} />
        ) : null}
        {drawingId ? <DrawingView attachmentId={drawingId} style={styles.cover} /> : null}
        <View style={styles.content}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {item.title}
          </Text>
          <MemoPreview body={item.body} lineCount={photoId || drawingId ? 2 : 6} />
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {footnote}
          </Text>
        </View>
      </Touchable>
      <ItemActionSheets item={item} actions={actions} sheets={sheets} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    margin: CARD_MARGIN,
    overflow: 'hidden',
    borderRadius: Radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cover: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.surfaceMuted },
  content: { gap: 6, padding: Spacing.md },
}));
