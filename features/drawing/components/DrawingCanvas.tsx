import { useState, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import type { DrawingAction, DrawingEditorState } from '../utils/drawingReducer';
import { StrokePaths } from './StrokePaths';

interface DrawingCanvasProps {
  state: DrawingEditorState;
  dispatch: Dispatch<DrawingAction>;
}

export function DrawingCanvas({
  state: { strokes, viewport, gesture },
  dispatch,
}: DrawingCanvasProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const zoomText = `${Math.round(viewport.scale * 100)}%`;
  // The stroke in progress has its own layer, so that a finger's movement repaints nothing else.
  const layers = [
    gesture?.type === 'erase' ? gesture.remainingStrokes : strokes,
    gesture?.type === 'draw' ? [gesture.stroke] : [],
  ];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCanvasSize(layout);
    dispatch({ type: 'fitCanvas', canvasSize: layout });
  }

  function handleTouches({ allTouches }: GestureTouchEvent): void {
    dispatch({ type: 'moveTouches', touches: allTouches });
  }

  const touchGesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(handleTouches)
    .onTouchesMove(handleTouches)
    .onTouchesUp(() => dispatch({ type: 'liftTouch' }))
    .onFinalize(() => dispatch({ type: 'endGesture' }));

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={touchGesture}>
        <View
          accessible
          role="img"
          aria-label="Drawing canvas"
          style={styles.canvas}
          onLayout={handleLayout}
        >
          {layers.map((layerStrokes, index) => (
            <Svg key={index} width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <G transform={`translate(${viewport.x} ${viewport.y}) scale(${viewport.scale})`}>
                <StrokePaths strokes={layerStrokes} tone={colorScheme} />
              </G>
            </Svg>
          ))}
        </View>
      </GestureDetector>
      {strokes.length === 0 && !gesture && (
        <View style={styles.hint}>
          <Text variant="handwriting" color="textSecondary" align="center">
            {'Draw with one finger.\nZoom and move with two.'}
          </Text>
        </View>
      )}
      <Button
        label={zoomText}
        accessibilityLabel={`Zoom ${zoomText}. Fit to screen`}
        icon="maximize"
        variant="secondary"
        style={styles.zoomButton}
        onPress={() => dispatch({ type: 'fitCanvas', canvasSize })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: Spacing.sm,
    borderRadius: Radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  canvas: { flex: 1, pointerEvents: 'box-only' },
  hint: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  zoomButton: {
    position: 'absolute',
    right: Spacing.sm,
    bottom: Spacing.sm,
    paddingHorizontal: Spacing.md,
  },
}));
