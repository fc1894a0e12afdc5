import { getDueDate } from '@dayleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import type { SearchResult } from '@/repositories/searchResults';
import { CategoryIcon } from '@/shared/components/CategoryIcon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { CATEGORY_APPEARANCE } from '@/shared/constants/categoryAppearance';
import { STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { FontFamily } from '@/shared/constants/typography';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate, formatRelativeDate } from '@/shared/utils/formatDate';
import { deriveTitle } from '@/shared/utils/pageTitle';
import { createSnippet, splitByMatches } from '../utils/highlights';

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
  onPress(): void;
}

function Highlights({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

/** Names a result that has no title by where or when it was written, or by its first line. */
function getFallbackTitle({ board, date, text }: SearchResult): string {
  if (board) return board.projectTitle;
  return date ? formatDate(date, 'longWithYear') : deriveTitle(text);
}

export function SearchResultRow({ result, terms, onPress }: SearchResultRowProps): ReactElement {
  const styles = useStyles();
  const { today, timeZone } = useToday();
  const { category, item, board } = result;
  const title = result.title || getFallbackTitle(result);
  const snippet = createSnippet(result.text, terms);
  const dueDate = item && getDueDate(item, timeZone);
  const details = [
    CATEGORY_APPEARANCE[category].label,
    item && item.status !== 'open' && STATUS_LABELS[item.status],
    dueDate && formatRelativeDate(dueDate, today),
    board?.sheetTitle,
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[title, ...details, snippet].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <CategoryIcon category={category} />
      <View style={styles.body}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {result.title ? <Highlights text={title} terms={terms} /> : title}
        </Text>
        {snippet !== '' && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            <Highlights text={snippet} terms={terms} />
          </Text>
        )}
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: Spacing.md, paddingTop: Spacing.md, paddingLeft: GUTTER },
  body: {
    flex: 1,
    gap: Spacing.xxs,
    paddingRight: GUTTER,
    paddingBottom: Spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  match: {
    fontFamily: FontFamily.semibold,
    color: colors.accent,
    backgroundColor: colors.accentBackground,
  },
}));
