import { isDocumentEmpty, type DocumentNode } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShelfPage } from '@/repositories/pages';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { getPaperTheme } from '@/shared/constants/paperThemes';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { playLightHaptic } from '@/shared/utils/haptics';
import { getPageTitle } from '@/shared/utils/pageTitle';
import type { PageSelection } from '../hooks/usePageSelection';
import { formatPageDate, getPageExcerpt } from '../utils/pageLabels';
import { PageThumbnail } from './PageThumbnail';

interface ShelfEntryProps {
  page: ShelfPage;
  selection: PageSelection;
  thumbnailWidth: number;
  thumbnailHeight?: number;
  /** Puts the labels and an excerpt beside the thumbnail, not below it. */
  isRow?: boolean;
}

function getThumbnailDocument({ title, preview }: ShelfPage): DocumentNode {
  const heading = {
    type: 'heading',
    attrs: { level: 1 },
    content: [{ type: 'text', text: title }],
  };
  return isDocumentEmpty(preview) ? { type: 'doc', content: [heading] } : preview;
}

/** A tap opens the page and a long press selects it. In selection mode a tap selects too. */
export function ShelfEntry({
  page,
  selection: { selectedIds, togglePage },
  thumbnailWidth,
  thumbnailHeight,
  isRow,
}: ShelfEntryProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = getPageTitle(page.title, page.preview);
  const date = formatPageDate(page, useToday());
  const excerpt = isRow ? getPageExcerpt(page) : '';
  const isSelected = selectedIds?.has(page.id);
  const selectionLabel = isSelected ? 'selected' : 'not selected';

  function toggleSelection(): void {
    playLightHaptic();
    togglePage(page.id);
  }

  return (
    <Touchable
      aria-label={[title, date, ...(selectedIds ? [selectionLabel] : [])].join(', ')}
      style={isRow ? styles.row : { width: thumbnailWidth }}
      onPress={
        selectedIds ? toggleSelection : () => navigation.navigate('PageEditor', { pageId: page.id })
      }
      onLongPress={toggleSelection}
    >
      <PageThumbnail
        theme={getPaperTheme(page.themeId)}
        document={getThumbnailDocument(page)}
        width={thumbnailWidth}
        height={thumbnailHeight}
      />
      <View style={isRow ? styles.rowLabels : styles.tileLabels}>
        <Text variant={isRow ? 'bodyStrong' : 'label'} numberOfLines={1}>
          {title}
        </Text>
        {excerpt !== '' && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
      </View>
      {selectedIds && (
        <View
          style={[
            styles.ring,
            isRow ? styles.rowRing : styles.tileRing,
            isSelected && styles.selectedRing,
          ]}
        >
          {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg, paddingLeft: GUTTER },
  rowLabels: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 108,
    paddingVertical: Spacing.md,
    paddingRight: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tileLabels: { paddingTop: Spacing.sm },
  ring: {
    position: 'absolute',
    top: Spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.onPrimary,
  },
  rowRing: { left: Spacing.sm },
  tileRing: { right: Spacing.sm },
  selectedRing: { borderColor: colors.onPrimary, backgroundColor: colors.primary },
}));
