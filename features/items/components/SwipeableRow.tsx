import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { create } from 'zustand';
import { Icon } from '@/shared/components/Icon';
import type { MenuAction } from '@/shared/components/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import type { ColorName } from '@/shared/constants/colors';
import { Spacing } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

const COMMIT_DISTANCE = 80;
const LEADING_PANEL_WIDTH = 128;
const BUTTON_WIDTH = 76;

/** The row that was swiped last. Only it mounts its buttons, and every other row is closed. */
const useActiveRowStore = create<{ rowId: string | null }>(() => ({ rowId: null }));

interface SlidingPanelProps {
  translation: SharedValue<number>;
  /** The panel's offset while the row is closed: negative on the leading side. */
  closedOffset: number;
  children: ReactNode;
}

/** Slides in beside the row, so that the row needs no opaque background to cover it. */
function SlidingPanel({ translation, closedOffset, children }: SlidingPanelProps): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + closedOffset }],
  }));
  return <Animated.View style={[styles.panel, slideStyle]}>{children}</Animated.View>;
}

function getButtonColors(
  action: MenuAction,
  index: number,
): [background: ColorName, foreground: ColorName] {
  if (action.isDestructive) return ['dangerBackground', 'danger'];
  return index === 0 ? ['accentBackground', 'accent'] : ['surfaceMuted', 'textPrimary'];
}

interface SwipeableRowProps {
  /** Identifies the content. The row closes when a list recycles it for other content. */
  contentKey: string;
  /** Runs when a right swipe is released. */
  leadingAction: MenuAction | undefined;
  /** Revealed by a left swipe. */
  trailingActions: MenuAction[];
  children: ReactNode;
}

export function SwipeableRow({
  contentKey,
  leadingAction,
  trailingActions,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const rowId = useId() + contentKey;
  const isActive = useActiveRowStore((state) => state.rowId === rowId);
  const trailingWidth = trailingActions.length * BUTTON_WIDTH;

  useEffect(() => {
    if (!isActive) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isActive]);

  function runAction(action: MenuAction | undefined): void {
    swipeableRef.current?.close();
    action?.onPress();
  }

  const renderLeadingPanel = (_progress: unknown, translation: SharedValue<number>): ReactNode =>
    leadingAction && (
      <View style={{ width: LEADING_PANEL_WIDTH }}>
        {isActive && (
          <SlidingPanel translation={translation} closedOffset={-LEADING_PANEL_WIDTH}>
            <View aria-hidden style={styles.leadingAction}>
              <Icon name={leadingAction.icon} size={22} color="onPrimary" />
            </View>
          </SlidingPanel>
        )}
      </View>
    );

  const renderTrailingPanel = (_progress: unknown, translation: SharedValue<number>): ReactNode => (
    <View style={{ width: trailingWidth }}>
      {isActive && (
        <SlidingPanel translation={translation} closedOffset={trailingWidth}>
          {trailingActions.map((action, index) => {
            const [background, foreground] = getButtonColors(action, index);
            return (
              <Touchable
                key={action.label}
                aria-label={action.label}
                onPress={() => runAction(action)}
                style={[styles.button, { backgroundColor: colors[background] }]}
              >
                <Icon name={action.icon} size={18} color={foreground} />
                <Text
                  variant="footnote"
                  color={foreground}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {action.label}
                </Text>
              </Touchable>
            );
          })}
        </SlidingPanel>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={Math.min(COMMIT_DISTANCE, trailingWidth)}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={renderLeadingPanel}
      renderRightActions={renderTrailingPanel}
      onSwipeableOpenStartDrag={() => useActiveRowStore.setState({ rowId })}
      onSwipeableWillOpen={(direction) =>
        direction === SwipeDirection.RIGHT && runAction(leadingAction)
      }
      onSwipeableClose={() =>
        useActiveRowStore.setState((state) => (state.rowId === rowId ? { rowId: null } : state))
      }
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, flexDirection: 'row' },
  leadingAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: Spacing.xxl,
    backgroundColor: colors.primary,
  },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: Spacing.xxs },
}));
