import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { Text } from './Text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="accent" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: GUTTER, paddingTop: Spacing.xxl, paddingBottom: Spacing.xs },
});
