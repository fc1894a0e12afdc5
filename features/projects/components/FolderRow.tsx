import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface FolderRowProps {
  name: string;
  projectCount: number;
  icon?: 'folder' | 'archive';
  onOpen(): void;
  onOpenMenu?(): void;
}

export function FolderRow({
  name,
  projectCount,
  icon = 'folder',
  onOpen,
  onOpenMenu,
}: FolderRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${name}, ${formatCount(projectCount, 'project')}`}
      onPress={() => onOpen()}
      onLongPress={onOpenMenu}
      style={styles.row}
    >
      <View style={styles.tile}>
        <Icon name={icon} size={18} color="accent" />
      </View>
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {projectCount}
      </Text>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, paddingVertical: 7 },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
    backgroundColor: colors.accentBackground,
  },
  name: { flex: 1 },
}));
