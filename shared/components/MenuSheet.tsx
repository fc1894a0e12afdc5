import type { ReactElement } from 'react';
import { BottomSheet, type SheetVisibility } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface MenuSheetProps extends SheetVisibility {
  title: string;
  actions: MenuAction[];
}

/** Calls `onClose` before the chosen action, so that the action may open another sheet. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {actions
        .filter((action) => !action.isHidden)
        .map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            color={action.isDestructive ? 'danger' : undefined}
            hasDivider={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
}
