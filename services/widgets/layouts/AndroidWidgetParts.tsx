// The library calls a widget's components as plain functions, which React Compiler's hooks would break.
'use no memo';
import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import type { ThemeColors } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { FontFamily } from '@/shared/constants/typography';
import { WidgetFontSize } from '@/shared/constants/widgetTheme';

export interface AndroidWidgetProps<Content> {
  content: Content;
  colors: ThemeColors;
  /** The size that the launcher gives the widget, in dp. */
  width: number;
  height: number;
}

/** Gives a theme colour the template type that the library requires. */
export function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

interface WidgetFrameProps {
  colors: ThemeColors;
  url: string;
  /** The widget is drawn as one image, so a screen reader has only this. */
  label: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

export function WidgetFrame({
  colors,
  url,
  label,
  style,
  children,
}: WidgetFrameProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: Spacing.lg,
        paddingVertical: Spacing.md,
        borderRadius: Radius.xl,
        backgroundColor: toHexColor(colors.surface),
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface WidgetTextProps {
  text: string;
  color: string;
  size: keyof typeof WidgetFontSize;
  isBold?: boolean;
  maxLines?: number;
}

export function WidgetText({
  text,
  color,
  size,
  isBold,
  maxLines = 1,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{
        color: toHexColor(color),
        fontSize: WidgetFontSize[size],
        fontFamily: isBold ? FontFamily.bold : FontFamily.medium,
      }}
    />
  );
}

export const ROW_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

/** A LinearLayout shares out only the space that is left over, so an equal share needs a width of 0. */
export const FILL_WIDTH_STYLE: FlexWidgetStyle = { flex: 1, width: 0 };
