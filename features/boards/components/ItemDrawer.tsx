import type { Point } from '@dayleaf/core/board';
import NonModalSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DrawerItem } from '@/repositories/drawerItems';
import { InsideBottomSheetContext, SHEET_APPEARANCE } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { GUTTER, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { playLightHaptic } from '@/shared/utils/haptics';
import { useDrawerDrag, type DrawerDrag } from '../hooks/useDrawerDrag';
import { useViewFrame } from '../hooks/useViewFrame';
import { DrawerItemList } from './DrawerItemList';

const SNAP_POINTS = ['62%'];
const PREVIEW_SIZE = { w: 200, h: 48 };

interface ItemDrawerProps {
  sheetId: string;
  dropPoint: DrawerDrag['dropPoint'];
  /** `windowPoint` is null for a tap. */
  onAddItem(itemId: string, windowPoint: Point | null): void;
  onClose(): void;
}

/** The card under the finger. `origin` is where its parent is in the window. */
function DragPreview({
  title,
  origin,
  drag,
}: {
  title: string;
  origin: Point;
  drag: DrawerDrag;
}): ReactElement {
  const styles = useStyles();
  const { pointer } = drag;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - origin.x - PREVIEW_SIZE.w / 2 },
      { translateY: pointer.get().y - origin.y - PREVIEW_SIZE.h / 2 },
      { rotate: '2.5deg' },
    ],
  }));
  return (
    <Animated.View aria-hidden testID="drawer-drag-preview" style={[styles.preview, positionStyle]}>
      <Text variant="bodyMedium" numberOfLines={2}>
        {title}
      </Text>
    </Animated.View>
  );
}

/** Not a modal sheet: the board stays in view behind it, and all of it shows while an item is dragged. */
export function ItemDrawer({
  sheetId,
  dropPoint,
  onAddItem,
  onClose,
}: ItemDrawerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a small phone the keyboard leaves room only for the search field and its results.
  const isCompact = useKeyboardState((keyboard) => keyboard.isVisible);
  const overlayRef = useRef<View>(null);
  const { viewFrame, measureView } = useViewFrame(overlayRef);
  const [draggedItem, setDraggedItem] = useState<DrawerItem | null>(null);
  const drag = useDrawerDrag(dropPoint, viewFrame.y);
  const { isDrawerHidden } = drag;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDrawerHidden.get() ? 0 : 1, { duration: FADE_DURATION_MS }),
  }));
  // A card behind the drawer can open its editor, which then owns the back button.
  useBackButton(useIsFocused(), onClose);

  function handleLift(item: DrawerItem): void {
    playLightHaptic();
    void KeyboardController.dismiss();
    setDraggedItem(item);
  }

  function handleRelease(windowPoint: Point | null): void {
    setDraggedItem(null);
    if (!windowPoint || !draggedItem) return isDrawerHidden.set(false);
    playLightHaptic();
    onAddItem(draggedItem.id, windowPoint);
    onClose();
  }

  return (
    <View
      ref={overlayRef}
      onLayout={measureView}
      style={[styles.overlay, { bottom: -insets.bottom }]}
    >
      <Animated.View style={[styles.overlay, fadeStyle]}>
        <NonModalSheet
          {...SHEET_APPEARANCE}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enablePanDownToClose
          onClose={onClose}
          style={styles.sheet}
        >
          <View
            role="dialog"
            aria-label="Item drawer"
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom }]}
          >
            <View style={[styles.header, isCompact && styles.hidden]}>
              <View style={styles.content}>
                <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
                  Item drawer
                </Text>
                <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                  Tap to add, or hold and drag
                </Text>
              </View>
              <Button
                label="Done"
                accessibilityLabel="Close the drawer"
                variant="tinted"
                onPress={onClose}
              />
            </View>
            <InsideBottomSheetContext value>
              <DrawerItemList
                sheetId={sheetId}
                hasTypeChips={!isCompact}
                drag={drag}
                onTap={(item) => onAddItem(item.id, null)}
                onLift={handleLift}
                onRelease={handleRelease}
              />
            </InsideBottomSheetContext>
          </View>
        </NonModalSheet>
      </Animated.View>
      {draggedItem && <DragPreview title={draggedItem.title} origin={viewFrame} drag={drag} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheet: { borderRadius: Radius.sheet, boxShadow: Shadow.floating },
  content: { flex: 1 },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: Spacing.md,
  },
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: PREVIEW_SIZE.w,
    padding: Spacing.md,
    pointerEvents: 'none',
    borderRadius: Radius.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: Shadow.floating,
  },
}));
