// What moves during a drag. Each part follows DragState on the UI thread, without a React render.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { CardItem } from '@/features/boards/boardView';
import { CardFace } from '@/features/boards/components/CardFace';
import { Text } from '@/shared/components/Text';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { getPlaceholderPosition, type DragState } from '../hooks/useDragState';
import {
  CARD_MARGIN,
  CARD_WIDTH,
  getCardShift,
  getPlaceholderTop,
  type CardSlot,
} from '../utils/dragGeometry';

const TIMING = { duration: FADE_DURATION_MS };
const LIFTED_ROTATION_DEGREES = 2.5;

interface SlotProps extends CardSlot {
  state: DragState;
  isDragging: boolean;
}

/** Holds a card in its column: makes way for the placeholder, and hides while its card is lifted. */
export function CardCell({
  state,
  columnIndex,
  cardIndex,
  isDragging,
  children,
}: SlotProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { source, target } = state;
  const shiftStyle = useAnimatedStyle(() => {
    if (!isDragging) return { opacity: 1, transform: [{ translateY: 0 }] };
    const isLifted =
      source.get().columnIndex === columnIndex && source.get().cardIndex === cardIndex;
    const shift = getCardShift({ columnIndex, cardIndex }, source.get(), target.get());
    return { opacity: isLifted ? 0 : 1, transform: [{ translateY: withTiming(shift, TIMING) }] };
  });
  return <Animated.View style={[styles.cell, shiftStyle]}>{children}</Animated.View>;
}

/** Follows a column's last card, and lengthens the column for a card that comes from another. */
export function ColumnSpacer({
  state,
  columnIndex,
  cardIndex,
  isDragging,
}: SlotProps): ReactElement {
  const { source, target } = state;
  const heightStyle = useAnimatedStyle(() => {
    if (!isDragging) return { height: 0 };
    const shift = getCardShift({ columnIndex, cardIndex }, source.get(), target.get());
    return { height: withTiming(Math.max(0, shift), TIMING) };
  });
  return <Animated.View style={heightStyle} />;
}

export function DropPlaceholder({
  state,
  columnIndex,
}: Pick<SlotProps, 'state' | 'columnIndex'>): ReactElement {
  const styles = useStyles();
  const { source, target, cardEdges } = state;
  const frameStyle = useAnimatedStyle(() => {
    if (target.get().columnIndex !== columnIndex)
      return { opacity: 0, height: 0, transform: [{ translateY: 0 }] };
    const top = getPlaceholderTop(cardEdges.get()[columnIndex] ?? [], source.get(), target.get());
    return {
      opacity: 1,
      height: source.get().height - CARD_MARGIN,
      transform: [{ translateY: top }],
    };
  });
  return <Animated.View testID="drop-placeholder" style={[styles.placeholder, frameStyle]} />;
}

/** The card under the finger. On release it glides into the placeholder. */
export function LiftedCard({
  state,
  item,
  cardCount,
}: {
  state: DragState;
  item: CardItem;
  cardCount: number;
}): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const progress = state.liftProgress.get();
    const position = state.cardPosition.get();
    const restPosition =
      state.phase.get() === 'lifted' || state.phase.get() === 'moving'
        ? position
        : getPlaceholderPosition(state);
    return {
      transform: [
        { translateX: interpolate(progress, [0, 1], [restPosition.x, position.x]) },
        { translateY: interpolate(progress, [0, 1], [restPosition.y, position.y]) },
        { rotate: `${progress * LIFTED_ROTATION_DEGREES}deg` },
      ],
    };
  });
  return (
    <Animated.View aria-hidden testID="lifted-card" style={[styles.lifted, positionStyle]}>
      <CardFace item={item} style={styles.liftedFace} />
      {cardCount > 1 && (
        <View style={styles.count}>
          <Text variant="label" color="onPrimary">
            {cardCount}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { paddingHorizontal: CARD_MARGIN, paddingBottom: CARD_MARGIN },
  placeholder: {
    position: 'absolute',
    left: CARD_MARGIN,
    width: CARD_WIDTH,
    borderRadius: Radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CARD_WIDTH,
    pointerEvents: 'none',
    borderRadius: Radius.md,
    boxShadow: Shadow.floating,
  },
  liftedFace: { borderColor: colors.accent },
  count: {
    position: 'absolute',
    top: -Spacing.sm,
    right: -Spacing.sm,
    minWidth: 26,
    alignItems: 'center',
    padding: 3,
    borderRadius: Radius.pill,
    backgroundColor: colors.primary,
  },
}));
