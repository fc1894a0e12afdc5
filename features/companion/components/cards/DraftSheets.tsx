import type { ReactElement } from 'react';
import { DuePickerSheet } from '@/features/items/components/DuePickerSheet';
import { ItemTypeSheet } from '@/features/items/components/ItemTypeSheet';
import { PrioritySheet } from '@/features/items/components/PrioritySheet';
import { RoutineRuleSheet } from '@/features/items/components/RoutineRuleSheet';
import { TagsSheet } from '@/features/items/components/TagsSheet';
import type { SheetState } from '@/features/items/hooks/useSheetState';
import type { ItemDraft } from '@/shared/api/generated';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { useToday } from '@/shared/hooks/useToday';
import { getDraftDueChanges, getDraftTypeChanges } from '../../utils/draftChanges';

export type DraftSheetName =
  'menu' | 'title' | 'type' | 'due' | 'rule' | 'alarm' | 'priority' | 'tags';

const ALARM_OPTIONS: Option<boolean>[] = [
  { value: true, label: 'Ring at that time', icon: 'bell' },
  { value: false, label: 'No alarm', icon: 'bell-off' },
];

interface DraftSheetsProps {
  draft: ItemDraft;
  sheets: SheetState<DraftSheetName>;
  onChange(changes: Partial<ItemDraft>): Promise<boolean>;
}

/** The sheets that edit a proposed item. */
export function DraftSheets({ draft, sheets, onChange }: DraftSheetsProps): ReactElement {
  const { today } = useToday();
  const { type, routineRule, dueTime } = draft;
  const menuEntries: (Omit<MenuAction, 'onPress'> & { name: DraftSheetName })[] = [
    { name: 'title', label: 'Title', icon: 'type' },
    { name: 'type', label: 'Type', icon: ITEM_TYPE_APPEARANCE[type].icon },
    {
      name: 'due',
      label: 'Date',
      icon: 'calendar',
      isHidden: type === 'routine' || type === 'memo',
    },
    { name: 'rule', label: 'Repeat', icon: 'repeat', isHidden: type !== 'routine' },
    { name: 'alarm', label: 'Alarm', icon: 'bell', isHidden: dueTime === null },
    { name: 'priority', label: 'Priority', icon: 'flag' },
    { name: 'tags', label: 'Tags', icon: 'hash' },
  ];

  return (
    <>
      <MenuSheet
        {...sheets.getVisibility('menu')}
        title="Edit before accepting"
        actions={menuEntries.map(({ name, ...entry }) => ({
          ...entry,
          onPress: () => sheets.openSheet(name),
        }))}
      />
      <TextPromptSheet
        {...sheets.getVisibility('title')}
        title="Edit title"
        label="Title"
        initialValue={draft.title}
        onSubmit={(title) => onChange({ title })}
      />
      <ItemTypeSheet
        {...sheets.getVisibility('type')}
        type={type}
        onChange={(newType) => onChange(getDraftTypeChanges(draft, newType, today))}
      />
      <DuePickerSheet
        {...sheets.getVisibility('due')}
        date={draft.dueDate}
        time={dueTime}
        isDateRequired={type === 'event' || type === 'routine'}
        onChange={(selection) => onChange(getDraftDueChanges(draft, selection))}
      />
      <RoutineRuleSheet
        {...sheets.getVisibility('rule')}
        rule={routineRule}
        onChange={(rule) =>
          onChange({ routineRule: rule, dueTime: rule.time, hasUnresolvedDate: false })
        }
      />
      <OptionSheet
        {...sheets.getVisibility('alarm')}
        title="Alarm"
        options={ALARM_OPTIONS}
        selectedValue={draft.hasAlarm}
        onSelect={(hasAlarm) => onChange({ hasAlarm })}
      />
      <PrioritySheet
        {...sheets.getVisibility('priority')}
        priority={draft.priority}
        onChange={(priority) => onChange({ priority })}
      />
      <TagsSheet
        {...sheets.getVisibility('tags')}
        tags={draft.tags}
        onChange={(tags) => onChange({ tags })}
      />
    </>
  );
}
