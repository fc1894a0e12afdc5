import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { GUTTER, Spacing } from '@/shared/constants/layout';

/** Labelled chips that wrap onto further lines. */
export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionLabel label={label} />
      <View style={styles.chips}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.sm,
    paddingHorizontal: GUTTER,
  },
});
