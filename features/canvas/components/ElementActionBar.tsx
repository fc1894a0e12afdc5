import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { BOARD_TOOLBAR_CLEARANCE } from '@/features/boards/boardView';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { listBarActions } from '../actions/barActions';
import type { CanvasNode } from '../canvasTypes';
import type { EditableCanvas } from '../hooks/useCanvas';
import { ELEMENT_KINDS } from '../utils/elementKinds';

const MAX_BUTTON_WIDTH = 64;
const BAR_MARGIN = Spacing.sm;
const BAR_PADDING = Spacing.xs;

interface ElementActionBarProps {
  canvas: EditableCanvas;
  node: CanvasNode;
  keyboardOverlap: number;
}

/** The actions of the selected element, above the board's toolbar or the keyboard. */
export function ElementActionBar({
  canvas,
  node,
  keyboardOverlap,
}: ElementActionBarProps): ReactElement {
  const styles = useStyles();
  const actions = listBarActions(canvas, node);
  const bottom = Math.max(BOARD_TOOLBAR_CLEARANCE, keyboardOverlap + BAR_MARGIN);
  return (
    <View style={[styles.dock, { bottom }]}>
      <View
        role="toolbar"
        aria-label={`${ELEMENT_KINDS[node.element.kind].label} actions`}
        style={[styles.bar, { width: actions.length * MAX_BUTTON_WIDTH + 2 * BAR_PADDING }]}
      >
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.buttons}
        >
          {actions.map(
            ({ label, accessibilityLabel = label, icon, isDisabled, onPress }, index) => (
              <Touchable
                key={accessibilityLabel}
                aria-label={accessibilityLabel}
                disabled={isDisabled}
                onPress={() => {
                  canvas.textEditor.finishEdit();
                  onPress();
                }}
                style={styles.button}
              >
                <Icon name={icon} size={18} color={index === 0 ? 'accent' : 'textPrimary'} />
                <Text
                  variant="footnote"
                  color={index === 0 ? 'accent' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {label}
                </Text>
              </Touchable>
            ),
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: Radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.card,
  },
  buttons: { flexGrow: 1, paddingHorizontal: BAR_PADDING },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: Spacing.xxs,
    paddingHorizontal: Spacing.xs,
    paddingVertical: Spacing.sm,
  },
}));
