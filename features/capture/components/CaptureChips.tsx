import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DuePickerSheet } from '@/features/items/components/DuePickerSheet';
import { ItemTypeSheet } from '@/features/items/components/ItemTypeSheet';
import { PrioritySheet } from '@/features/items/components/PrioritySheet';
import { RoutineRuleSheet } from '@/features/items/components/RoutineRuleSheet';
import { TagsSheet } from '@/features/items/components/TagsSheet';
import type { SheetState } from '@/features/items/hooks/useSheetState';
import {
  getDueSelection,
  NO_DUE_DATE,
  type DueSelection,
} from '@/features/items/utils/dueSelection';
import { formatSchedule } from '@/features/items/utils/formatSchedule';
import { Chip } from '@/shared/components/Chip';
import { ITEM_TYPE_APPEARANCE, PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';
import { Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { formatDateAndTime } from '@/shared/utils/formatDate';
import type { Capture } from '../hooks/useCapture';
import { getParsedDue, getTagChoices } from '../utils/resolveCapture';

export type CaptureSheetName = 'type' | 'due' | 'rule' | 'priority' | 'tags';

interface CaptureChipsProps {
  capture: Capture;
  sheets: SheetState<CaptureSheetName>;
}

/** Shows what the text was understood as. Each chip opens the sheet that changes it. */
export function CaptureChips({ capture, sheets }: CaptureChipsProps): ReactElement {
  const { today, timeZone } = useToday();
  const { values, phrase, needsDate, updateDraft } = capture;
  const { type, priority, tags, routineRule } = values;
  const due = getDueSelection(values, timeZone);
  const dateIcon = values.alarmAt ? 'bell' : 'calendar';
  const hasPriority = priority !== 'none';
  const changeDue = (selection: DueSelection): void =>
    updateDraft({ due: { selection, parsedDue: getParsedDue(phrase) } });
  const changeTags = (newTags: string[]): void => updateDraft(getTagChoices(newTags, phrase));

  function getDueLabel(): string {
    if (due.date === null) return needsDate ? 'Pick a date' : 'Date';
    return (due.date === today ? 'Today, ' : '') + formatDateAndTime(due.date, due.time, today);
  }

  return (
    <View style={styles.chips}>
      <Chip
        label={ITEM_TYPE_APPEARANCE[type].label}
        accessibilityLabel={`Type, ${ITEM_TYPE_APPEARANCE[type].label}`}
        icon={ITEM_TYPE_APPEARANCE[type].icon}
        isSelected
        onPress={() => sheets.openSheet('type')}
      />
      {routineRule && (
        <Chip
          label={formatSchedule(routineRule, today)}
          icon={dateIcon}
          isSelected
          onPress={() => sheets.openSheet('rule')}
        />
      )}
      {type !== 'routine' && type !== 'memo' && (
        <Chip
          label={getDueLabel()}
          icon={dateIcon}
          color={needsDate ? 'warning' : undefined}
          isSelected={due.date !== null}
          onPress={() => sheets.openSheet('due')}
          onRemove={due.date !== null || needsDate ? () => changeDue(NO_DUE_DATE) : undefined}
        />
      )}
      <Chip
        label={hasPriority ? `${PRIORITY_APPEARANCE[priority].label} priority` : 'Priority'}
        icon="flag"
        color={hasPriority ? PRIORITY_APPEARANCE[priority].color : undefined}
        onPress={() => sheets.openSheet('priority')}
        onRemove={hasPriority ? () => updateDraft({ priority: 'none' }) : undefined}
      />
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={`#${tag}`}
          isSelected
          onPress={() => sheets.openSheet('tags')}
          onRemove={() => changeTags(tags.filter((otherTag) => otherTag !== tag))}
        />
      ))}
      {tags.length === 0 && (
        <Chip label="Tags" icon="hash" onPress={() => sheets.openSheet('tags')} />
      )}

      <ItemTypeSheet
        {...sheets.getVisibility('type')}
        type={type}
        onChange={(newType) => updateDraft({ type: newType })}
      />
      <DuePickerSheet
        {...sheets.getVisibility('due')}
        date={due.date}
        time={needsDate ? phrase.dueTime : due.time}
        onChange={changeDue}
      />
      <RoutineRuleSheet
        {...sheets.getVisibility('rule')}
        rule={routineRule}
        onChange={(rule) => updateDraft({ routineRule: rule })}
      />
      <PrioritySheet
        {...sheets.getVisibility('priority')}
        priority={priority}
        onChange={(newPriority) => updateDraft({ priority: newPriority })}
      />
      <TagsSheet {...sheets.getVisibility('tags')} tags={tags} onChange={changeTags} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm },
});
