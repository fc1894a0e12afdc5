import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { Spacing } from '@/shared/constants/layout';
import { TagsSheet } from '../TagsSheet';
import { FieldRow, type FieldProps } from './FieldRow';

export function TagsField({ values, onChange }: FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon="hash"
        label="Tags"
        value={values.tags.join(', ') || null}
        onPress={() => setIsOpen(true)}
      >
        {values.tags.length > 0 && (
          <View style={styles.badges}>
            {values.tags.map((tag) => (
              <Badge key={tag} label={`#${tag}`} />
            ))}
          </View>
        )}
      </FieldRow>
      <TagsSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        tags={values.tags}
        onChange={(tags) => onChange({ tags })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: Spacing.xs },
});
