import type { DocumentNode } from '@dayleaf/core';
import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { HEADING_SCALES, type RichTextStyle } from '@/shared/constants/richTextStyles';
import type { PreviewRow } from '../utils/previewRows';

const CHECKBOX_SIZE_RATIO = 0.6;
const HEADING_SCALES_BY_LEVEL: Record<number, number> = {
  1: HEADING_SCALES.primary,
  2: HEADING_SCALES.secondary,
};

function getBoldStyle({ boldFontFamily }: RichTextStyle): TextStyle {
  // On Android, a weight that a custom font lacks falls back to the system font.
  return boldFontFamily ? { fontFamily: boldFontFamily } : {};
}

function getMarkStyle(markType: string, textStyle: RichTextStyle): TextStyle | undefined {
  const stylesByMarkType: Record<string, TextStyle> = {
    bold: getBoldStyle(textStyle),
    italic: { fontStyle: 'italic' },
    strike: { textDecorationLine: 'line-through' },
    underline: { textDecorationLine: 'underline' },
    link: { color: textStyle.accentColor, textDecorationLine: 'underline' },
  };
  return stylesByMarkType[markType];
}

function getHeadingStyle(heading: DocumentNode, textStyle: RichTextStyle): TextStyle {
  const scale = HEADING_SCALES_BY_LEVEL[Number(heading.attrs?.level)] ?? 1;
  return { ...getBoldStyle(textStyle), fontSize: textStyle.fontSize * scale };
}

export function PreviewTextRow({
  row: { block, listDepth, marker },
  textStyle,
}: {
  row: PreviewRow;
  textStyle: RichTextStyle;
}): ReactElement {
  const { fontFamily, fontSize, lineHeight, textColor, mutedColor, accentColor } = textStyle;
  const bodyStyle = { fontFamily, fontSize, lineHeight, color: textColor };
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.marker,
          {
            minWidth: listDepth * lineHeight,
            paddingLeft: Math.max(0, listDepth - 1) * lineHeight,
            height: lineHeight,
          },
        ]}
      >
        {marker && 'text' in marker && (
          <Text allowFontScaling={false} style={bodyStyle}>
            {marker.text}
          </Text>
        )}
        {marker && 'isChecked' in marker && (
          <Feather
            name={marker.isChecked ? 'check-square' : 'square'}
            size={lineHeight * CHECKBOX_SIZE_RATIO}
            color={marker.isChecked ? accentColor : mutedColor}
          />
        )}
      </View>
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          bodyStyle,
          block.type === 'heading' && getHeadingStyle(block, textStyle),
        ]}
      >
        {block.content?.map(({ type, text, marks = [] }, index) => (
          <Text key={index} style={marks.map((mark) => getMarkStyle(mark.type, textStyle))}>
            {type === 'hardBreak' ? '\n' : text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  marker: { justifyContent: 'center' },
  text: { flex: 1, includeFontPadding: false },
});
