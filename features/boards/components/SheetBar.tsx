import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Sheet } from '@/shared/api/generated';
import type { IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import type { Option } from '@/shared/components/OptionSheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Tab, TAB_PADDING } from '@/shared/components/Tabs';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { VisibleSheet } from '../boardView';

export const MODE_ICONS: Record<Sheet['mode'], IconName> = { canvas: 'layout', kanban: 'columns' };

const MODE_OPTIONS: Option<Sheet['mode']>[] = [
  { value: 'canvas', label: 'Canvas', icon: MODE_ICONS.canvas },
  { value: 'kanban', label: 'Kanban', icon: MODE_ICONS.kanban },
];
/** How much of the earlier tabs stays in view beside the selected one. */
const SCROLL_MARGIN = 130;

interface SheetBarProps {
  sheets: Pick<VisibleSheet, 'id' | 'title'>[];
  selectedSheet: Pick<VisibleSheet, 'id' | 'mode'>;
  onSelectSheet(sheetId: string): void;
  onSelectMode(mode: Sheet['mode']): void;
  /** Called after a long press selects a tab, and on a tap on the selected tab. */
  onOpenMenu?(): void;
  onAddSheet?(): void;
}

/** A project's sheet tabs and the mode switch. It needs no account. */
export function SheetBar({
  sheets,
  selectedSheet,
  onSelectSheet,
  onSelectMode,
  onOpenMenu,
  onAddSheet,
}: SheetBarProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [tabXs, setTabXs] = useState<Record<string, number>>({});
  const selectedX = tabXs[selectedSheet.id] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedX - SCROLL_MARGIN) });
  }, [selectedX]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" aria-label="Sheets" style={styles.tabs}>
          {sheets.map(({ id, title }) => {
            const isSelected = id === selectedSheet.id;
            return (
              <Tab
                key={id}
                label={title}
                isSelected={isSelected}
                onPress={() => (isSelected ? onOpenMenu?.() : onSelectSheet(id))}
                onLongPress={() => {
                  onSelectSheet(id);
                  onOpenMenu?.();
                }}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabXs((xs) => ({ ...xs, [id]: layout.x }))
                }
                style={styles.tab}
              />
            );
          })}
        </View>
        {onAddSheet && (
          <IconButton
            icon="plus"
            label="Add sheet"
            variant="plain"
            iconColor="textSecondary"
            onPress={onAddSheet}
          />
        )}
      </ScrollView>
      <SegmentedControl
        options={MODE_OPTIONS}
        selectedValue={selectedSheet.mode}
        onSelect={onSelectMode}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingRight: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  scrollContent: { alignItems: 'center', paddingLeft: GUTTER - TAB_PADDING },
  tabs: { flexDirection: 'row' },
  tab: { maxWidth: 200, minHeight: 52 },
}));
