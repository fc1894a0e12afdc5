import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon, type IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

export type ShelfView = 'grid' | 'list' | 'single';

const VIEW_OPTIONS: { value: ShelfView; label: string; icon: IconName }[] = [
  { value: 'grid', label: 'Grid', icon: 'grid' },
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'single', label: 'One at a time', icon: 'file-text' },
];

interface ShelfMenuProps {
  view: ShelfView;
  onSelectView(view: ShelfView): void;
  onStartSelection(): void;
}

export function ShelfMenu({ view, onSelectView, onStartSelection }: ShelfMenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const currentIcon = VIEW_OPTIONS.find(({ value }) => value === view)?.icon ?? 'grid';

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton icon={currentIcon} label="Shelf options" onPress={() => setIsOpen(true)} />
      <BottomSheet title="Shelf" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {VIEW_OPTIONS.map(({ value, label, icon }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === view}
            title={label}
            icon={icon}
            trailing={value === view && <Icon name="check" color="accent" />}
            hasDivider={false}
            onPress={() => closeAndRun(() => onSelectView(value))}
          />
        ))}
        <View style={styles.divider} />
        <ListRow
          title="Select pages"
          subtitle="Export or delete several at once"
          icon="check-circle"
          hasDivider={false}
          onPress={() => closeAndRun(onStartSelection)}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    height: 1,
    marginHorizontal: GUTTER,
    marginVertical: Spacing.xs,
    backgroundColor: colors.border,
  },
}));
