import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { moveRecordField } from '@/services/commands/records';
import { useCommand } from '@/services/hooks/useCommand';
import type { RecordField } from '@/shared/api/generated';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { playLightHaptic } from '@/shared/utils/haptics';
import { getFieldUnit } from '../utils/formatRecords';
import type { TableLayout } from '../utils/tableLayout';

const DRAG_DELAY_MS = 300;
const AUTO_SCROLL_MARGIN = 32;

interface ColumnHeadersProps {
  layout: TableLayout;
  scrollViewRef: AnimatedRef<ScrollView>;
  draggedFieldId: string | null;
  onChangeDraggedField(fieldId: string | null): void;
  onSelectField(field: RecordField): void;
}

function HeaderLabels({ field }: { field: RecordField }): ReactElement {
  const unit = getFieldUnit(field);
  const align = field.kind === 'text' ? undefined : 'center';
  return (
    <>
      <Text variant="label" align={align} numberOfLines={1}>
        {field.name}
      </Text>
      {unit !== '' && (
        <Text variant="footnote" color="textSecondary" align={align} numberOfLines={1}>
          {unit}
        </Text>
      )}
    </>
  );
}

/** A tap opens a field's menu; a long press lifts its header, to drag the column elsewhere. */
export function ColumnHeaders({
  layout,
  scrollViewRef,
  draggedFieldId,
  onChangeDraggedField,
  onSelectField,
}: ColumnHeadersProps): ReactElement {
  const styles = useStyles();
  const runCommand = useCommand();
  return (
    <Sortable.Grid
      data={layout.columns}
      keyExtractor={({ field }) => field.id}
      rows={1}
      rowHeight={layout.headerHeight}
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemScale={1.04}
      enableActiveItemSnap={false}
      overDrag="horizontal"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollViewRef}
      autoScrollDirection="horizontal"
      autoScrollActivationOffset={[layout.dateColumnWidth + AUTO_SCROLL_MARGIN, AUTO_SCROLL_MARGIN]}
      autoScrollMaxOverscroll={[layout.dateColumnWidth, 0]}
      onDragStart={({ key }) => {
        playLightHaptic();
        onChangeDraggedField(key);
      }}
      onDragEnd={({ key, toIndex }) => {
        playLightHaptic();
        void runCommand((database) => moveRecordField(database, key, toIndex));
      }}
      onActiveItemDropped={() => onChangeDraggedField(null)}
      renderItem={({ item: { field, width } }) => (
        <Touchable
          aria-label={`${field.name} column`}
          // Lifting a header and releasing it unmoved also ends a press.
          onPress={() => draggedFieldId === null && onSelectField(field)}
          style={[
            styles.header,
            field.id === draggedFieldId && styles.draggedHeader,
            { width, height: layout.headerHeight },
          ]}
        >
          <HeaderLabels field={field} />
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { justifyContent: 'center', paddingHorizontal: Spacing.sm, borderRadius: Radius.md },
  draggedHeader: { backgroundColor: colors.accentBackground, boxShadow: Shadow.control },
}));
