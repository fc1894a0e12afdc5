import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRecordField } from '@/services/commands/records';
import { useCommand } from '@/services/hooks/useCommand';
import type { RecordField } from '@/shared/api/generated';
import { Chip } from '@/shared/components/Chip';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { listStarterFields } from '../utils/fieldDefinitions';

/** Suggests common fields that are not among `fields`. A tap adds one. */
export function StarterFields({ fields }: { fields: RecordField[] }): ReactElement | null {
  const runCommand = useCommand();
  const definitions = listStarterFields(fields);
  if (definitions.length === 0) return null;
  return (
    <>
      <SectionLabel label="Ideas" />
      <View style={styles.chips}>
        {definitions.map((definition) => (
          <Chip
            key={definition.name}
            label={definition.name}
            accessibilityLabel={`Add ${definition.name}`}
            icon="plus"
            onPress={() => runCommand((database) => createRecordField(database, definition))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: Spacing.md,
  },
});
