import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BOARD_TOOLBAR_CLEARANCE } from '@/features/boards/boardView';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { fitToContent, panHalfScreen, zoomByFactor } from '../actions/viewportActions';
import type { Canvas } from '../hooks/useCanvas';

const ZOOM_STEP = 1.5;

const PAN_ACTIONS = [
  { name: 'panUp', label: 'Look up', direction: { x: 0, y: -1 } },
  { name: 'panDown', label: 'Look down', direction: { x: 0, y: 1 } },
  { name: 'panLeft', label: 'Look left', direction: { x: -1, y: 0 } },
  { name: 'panRight', label: 'Look right', direction: { x: 1, y: 0 } },
];

/** Zooms with one finger, and pans through a screen reader's actions. */
export function ViewportControls({ canvas }: { canvas: Canvas }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.controls, { bottom: canvas.editing ? BOARD_TOOLBAR_CLEARANCE : Spacing.md }]}
    >
      <Touchable
        aria-label="Zoom out"
        onPress={() => zoomByFactor(canvas, 1 / ZOOM_STEP)}
        style={styles.button}
      >
        <Icon name="zoom-out" size={18} color="textSecondary" />
      </Touchable>
      <Touchable
        aria-label="Fit to content"
        accessibilityActions={PAN_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
          if (action) panHalfScreen(canvas, action.direction);
        }}
        onPress={() => fitToContent(canvas)}
        style={styles.button}
      >
        <Icon name="maximize" size={18} color="textSecondary" />
      </Touchable>
      <Touchable
        aria-label="Zoom in"
        onPress={() => zoomByFactor(canvas, ZOOM_STEP)}
        style={styles.button}
      >
        <Icon name="zoom-in" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    right: Spacing.md,
    flexDirection: 'row',
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.control,
  },
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
