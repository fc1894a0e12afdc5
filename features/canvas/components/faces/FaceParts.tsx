import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { CardItem } from '@/features/boards/boardView';
import type { TableCell } from '@/services/commands/canvasElements';
import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/hooks/useTheme';
import { listAccessibilityActions } from '../../actions/accessibilityActions';
import type { CanvasNode } from '../../canvasTypes';
import { getElementColors, type ElementColors } from '../../utils/elementColors';
import { getElementTitle } from '../../utils/elementKinds';
import type { TapTarget } from '../../utils/hitTesting';

interface FaceState {
  node: CanvasNode;
  item: CardItem | undefined;
  isEditable: boolean;
  isSelected: boolean;
  /** The in-place editor draws the text meanwhile. */
  isEditingText: boolean;
  activeCell: TableCell | undefined;
  onAccessibilityAction(target: TapTarget, actionName: string): void;
}

export interface FaceProps {
  face: FaceState;
}

interface FaceControlProps extends FaceProps, ViewProps, Partial<Omit<TapTarget, 'node'>> {
  label: string;
}

export function useElementColors(node: CanvasNode): ElementColors {
  return getElementColors(node, useTheme().colorScheme);
}

/** Exposes a part of an element to assistive technology. Touches go to the canvas, and never to this view. */
export function FaceControl({
  face,
  label,
  part = 'body',
  cell,
  ...viewProps
}: FaceControlProps): ReactElement {
  const { node, isEditable, isSelected, onAccessibilityAction } = face;
  if (!isEditable && part !== 'collapseToggle')
    return (
      <View accessible={part === 'body'} style={viewProps.style}>
        {viewProps.children}
      </View>
    );

  const isBody = part === 'body';
  return (
    <View
      accessible
      role="button"
      aria-label={isBody && isSelected ? `${label}, selected` : label}
      accessibilityActions={isBody ? listAccessibilityActions(node) : [{ name: 'activate' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onAccessibilityAction({ node, part, cell }, nativeEvent.actionName)
      }
      {...viewProps}
    />
  );
}

/** Frames are the same on every device, so text on a canvas grows by zooming and not by the font scale. */
export function CanvasText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

/** The element's own text, or its placeholder. */
export function ElementText({
  face,
  style,
  ...textProps
}: FaceProps & ComponentProps<typeof Text>): ReactElement {
  const { element } = face.node;
  const colors = useElementColors(face.node);
  const color = element.content.text ? colors.text : colors.placeholder;
  return (
    <CanvasText {...textProps} style={[{ color }, style]}>
      {face.isEditingText ? '' : getElementTitle(element)}
    </CanvasText>
  );
}
