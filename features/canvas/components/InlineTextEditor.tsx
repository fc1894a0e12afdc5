import { expandFrame } from '@dayleaf/core/board';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TextInput } from '@/shared/components/TextField';
import { Spacing } from '@/shared/constants/layout';
import { submitTextEdit } from '../actions/tapActions';
import { getUncoveredHeight, showFrame } from '../actions/viewportActions';
import type { CanvasNode, TextEdit } from '../canvasTypes';
import type { EditableCanvas } from '../hooks/useCanvas';
import { readViewport } from '../hooks/useViewport';
import { ELEMENT_KINDS } from '../utils/elementKinds';
import { getTextSlot } from '../utils/textEdits';
import { useElementColors } from './faces/FaceParts';

const VERTICAL_MARGIN = 48;

interface InlineTextEditorProps {
  canvas: EditableCanvas;
  node: CanvasNode;
  textEdit: TextEdit;
  keyboardOverlap: number;
}

/**
 * A text field over the element being edited. It is outside the canvas's gesture surface, so the
 * system's own touches for the caret and selection reach it.
 */
export function InlineTextEditor({
  canvas,
  node,
  textEdit,
  keyboardOverlap,
}: InlineTextEditorProps): ReactElement {
  const { changeText, finishEdit } = canvas.textEditor;
  const { sharedViewport } = canvas.viewport;
  const colors = useElementColors(node);
  const { text } = textEdit;
  const { frame, label, variant, maxLength, mode, align } = getTextSlot(node, textEdit.cell);
  const { x, y, w } = frame;
  // Text that is taller than the space above the keyboard scrolls inside the field.
  const h = Math.min(
    frame.h,
    Math.max(VERTICAL_MARGIN, getUncoveredHeight(canvas, keyboardOverlap) - VERTICAL_MARGIN),
  );
  const [hasFocused, setHasFocused] = useState(false);

  const revealField = useEffectEvent(() =>
    showFrame(canvas, expandFrame({ x, y, w, h }, Spacing.sm), keyboardOverlap),
  );
  useEffect(() => revealField(), [x, y, w, h, keyboardOverlap]);

  const positionStyle = useAnimatedStyle(() => {
    const viewport = readViewport(sharedViewport);
    const { scale } = viewport;
    return {
      transform: [
        { translateX: viewport.x + x * scale },
        { translateY: viewport.y + y * scale },
        { scale },
      ],
    };
  });

  function handleChangeText(nextText: string): void {
    if (mode === 'multiline') return changeText(nextText);
    // Some keyboards type Return into a wrapping field in place of submitting it.
    if (nextText !== text && nextText.replace('\n', '') === text)
      return submitTextEdit(canvas, node);
    changeText(nextText.replaceAll('\n', ' '));
  }

  return (
    <Animated.View style={[styles.editor, { width: w, height: h }, positionStyle]}>
      <TextInput
        key={mode}
        label={label}
        variant={variant}
        value={text}
        placeholder={ELEMENT_KINDS[node.element.kind].placeholder}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.text}
        maxLength={Math.max(maxLength, text.length)}
        multiline={mode !== 'line'}
        submitBehavior={mode === 'multiline' ? 'newline' : 'submit'}
        allowFontScaling={false}
        autoFocus
        selection={hasFocused ? undefined : { start: text.length, end: text.length }}
        onFocus={() => setHasFocused(true)}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitTextEdit(canvas, node)}
        onBlur={() => finishEdit()}
        style={[styles.input, { color: colors.text, textAlign: align }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  editor: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
  input: { width: '100%', height: '100%' },
});
