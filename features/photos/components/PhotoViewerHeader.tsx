import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Colors } from '@/shared/constants/colors';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';

interface PhotoViewerHeaderProps {
  index: number;
  photoCount: number;
  onClose(): void;
}

export function PhotoViewerHeader({
  index,
  photoCount,
  onClose,
}: PhotoViewerHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.header, { paddingTop: insets.top + Spacing.sm }]}>
        <IconButton icon="x" label="Close photo" onPress={onClose} />
        {photoCount > 1 && (
          <Text variant="label" style={styles.position}>
            {index + 1} of {photoCount}
          </Text>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
  position: {
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.md,
    backgroundColor: Colors.dark.surface,
  },
});
