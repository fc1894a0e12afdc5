import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const MAX_BAR_WIDTH = 440;

interface FloatingBarProps {
  label: string;
  /** Gives up the side margins, so that eight 44-point buttons fit a 360-point screen. */
  isWide?: boolean;
  children: ReactNode;
}

/** The pill that floats over the bottom of a board. Touching it ends a text edit, which saves the text first. */
export function FloatingBar({ label, isWide, children }: FloatingBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.dock, isWide && styles.wideDock]}>
      <View
        role="toolbar"
        aria-label={label}
        onTouchStart={() => Keyboard.dismiss()}
        style={[styles.bar, isWide && styles.wideBar]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    position: 'absolute',
    bottom: Spacing.sm,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    paddingHorizontal: Spacing.md,
  },
  wideDock: { paddingHorizontal: Spacing.xxs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 5,
    paddingHorizontal: 5,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.floating,
  },
  wideBar: { paddingHorizontal: 1 },
}));
