import { formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportResult } from '@/services/import/saveImport';
import type { ImportWarning } from '@/services/import/warnings';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import { groupBy } from '@/shared/utils/collections';
import { formatNumber } from '@/shared/utils/formatNumber';
import { StepActions } from './StepLayout';

interface WarningGroup {
  message: string;
  count: number;
  isExpanded: boolean;
}

interface ImportReportStepProps {
  result: ImportResult;
  warnings: ImportWarning[];
  onChooseFile(): void;
}

function listReportRows(
  warnings: ImportWarning[],
  expandedMessage: string | null,
): (WarningGroup | ImportWarning)[] {
  return [...groupBy(warnings, (warning) => warning.message)].flatMap(([message, group]) => {
    const isExpanded = message === expandedMessage;
    return [{ message, count: group.length, isExpanded }, ...(isExpanded ? group : [])];
  });
}

function describeResult({ addedProjectCount }: ImportResult, warningCount: number): string {
  const location =
    addedProjectCount > 0
      ? `You have ${formatCount(addedProjectCount, 'new project')} under Projects.`
      : 'Look under Plan for to-dos and routines, and under Notebook for events and memos.';
  return warningCount === 0 ? `${location} Everything came across as it was.` : location;
}

function WarningGroupRow({
  group,
  onPress,
}: {
  group: WarningGroup;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable aria-expanded={group.isExpanded} onPress={() => onPress()} style={styles.group}>
      <Text variant="detail" style={styles.text}>
        {group.message}
      </Text>
      <Text variant="label" color="textSecondary">
        {formatNumber(group.count)}
      </Text>
      <Icon
        name={group.isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="textSecondary"
      />
    </Touchable>
  );
}

export function ImportReportStep({
  result,
  warnings,
  onChooseFile,
}: ImportReportStepProps): ReactElement {
  const navigation = useNavigation();
  const [expandedMessage, setExpandedMessage] = useState<string | null>(null);

  return (
    <>
      <FlashList
        data={listReportRows(warnings, expandedMessage)}
        getItemType={(row) => ('subject' in row ? 'warning' : 'group')}
        ListHeaderComponent={
          <>
            <EmptyState
              icon="check"
              title={`Imported ${formatCount(result.addedItemCount, 'item')}`}
              message={describeResult(result, warnings.length)}
            />
            {warnings.length > 0 && <SectionLabel label="What was adjusted, and why" />}
          </>
        }
        renderItem={({ item: row }) =>
          'subject' in row ? (
            <View style={styles.subject}>
              <Icon name="corner-down-right" size={14} color="textSecondary" />
              <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
                {row.subject}
              </Text>
            </View>
          ) : (
            <WarningGroupRow
              group={row}
              onPress={() => setExpandedMessage(row.isExpanded ? null : row.message)}
            />
          )
        }
      />
      <StepActions>
        <Button label="Done" size="large" onPress={navigation.goBack} />
        <Button label="Import another file" variant="plain" onPress={onChooseFile} />
      </StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: Spacing.sm,
  },
  text: { flex: 1 },
});
