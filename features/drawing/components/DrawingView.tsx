import { getDrawingBounds, type Drawing, type PaperTone } from '@dayleaf/core/drawing';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { AttachmentPlaceholder } from '@/features/photos/components/AttachmentPlaceholder';
import { useTheme } from '@/shared/hooks/useTheme';
import { useDrawing } from '../hooks/useDrawing';
import { StrokePaths } from './StrokePaths';

interface DrawingViewProps {
  attachmentId: string;
  label?: string;
  /** The tone of what is behind the drawing. Defaults to the app's colour scheme. */
  tone?: PaperTone;
  /** Must give the frame a size. The drawing is scaled to fit inside it. */
  style?: StyleProp<ViewStyle>;
}

function FittedDrawing({ drawing, tone }: { drawing: Drawing; tone: PaperTone }): ReactElement {
  const { x, y, width, height } = getDrawingBounds(drawing);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <StrokePaths strokes={drawing.strokes} tone={tone} />
    </Svg>
  );
}

export function DrawingView({
  attachmentId,
  label = 'Drawing',
  tone,
  style,
}: DrawingViewProps): ReactElement {
  const { colorScheme } = useTheme();
  const state = useDrawing(attachmentId);
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {state.status === 'ready' && (
        <FittedDrawing drawing={state.drawing} tone={tone ?? colorScheme} />
      )}
      {state.status === 'notDownloaded' && (
        <AttachmentPlaceholder icon="download-cloud" message="Not downloaded yet" />
      )}
      {state.status === 'unreadable' && (
        <AttachmentPlaceholder icon="alert-circle" message="Can't show this drawing" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
