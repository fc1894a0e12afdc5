import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const MIN_SIZE_FOR_MESSAGE = 96;

interface AttachmentPlaceholderProps {
  icon: IconName;
  /** Omitted where the placeholder is too small for it. */
  message?: string;
}

/** Fills the frame of a photo or drawing that cannot be shown yet. */
export function AttachmentPlaceholder({ icon, message }: AttachmentPlaceholderProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.placeholder}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <Icon name={icon} color="textSecondary" />
      {message !== undefined && size >= MIN_SIZE_FOR_MESSAGE && (
        <Text variant="footnote" color="textSecondary" align="center" numberOfLines={2}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    padding: Spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
