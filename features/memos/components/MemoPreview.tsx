import { getChecklistProgress, type DocumentNode } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { getMemoPreview } from '../utils/memoPreview';

export function MemoPreview({
  body,
  lineCount,
}: {
  body: DocumentNode | null;
  lineCount: number;
}): ReactElement {
  const { text, entries } = getMemoPreview(body);
  const { checkedCount, totalCount } = getChecklistProgress(body);
  return (
    <>
      {text !== '' && (
        <Text variant="detail" color="textSecondary" numberOfLines={totalCount > 0 ? 2 : lineCount}>
          {text}
        </Text>
      )}
      {entries.map((entry, index) => (
        <View key={index} style={styles.row}>
          <Icon
            name={entry.isChecked ? 'check-square' : 'square'}
            size={14}
            color={entry.isChecked ? 'accent' : 'textSecondary'}
          />
          <Text
            variant="detail"
            color={entry.isChecked ? 'textSecondary' : 'textPrimary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {entry.text}
          </Text>
        </View>
      ))}
      {totalCount > 0 && (
        <View style={styles.row}>
          <View style={styles.fill}>
            <ProgressBar fraction={checkedCount / totalCount} label="Checklist progress" />
          </View>
          <Text variant="footnote" color="textSecondary">
            {checkedCount} of {totalCount}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
