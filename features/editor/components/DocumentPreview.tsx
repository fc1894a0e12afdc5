import type { DocumentNode } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RichTextStyle } from '@/shared/constants/richTextStyles';
import { listPreviewRows } from '../utils/previewRows';
import { PreviewMediaRow } from './PreviewMediaRow';
import { PreviewTextRow } from './PreviewTextRow';

interface DocumentPreviewProps {
  document: DocumentNode;
  textStyle: RichTextStyle;
  width: number;
  lineCount: number;
}

/** The first `lineCount` lines of a document, read-only and in native views, as a list needs. */
export function DocumentPreview({
  document,
  textStyle,
  width,
  lineCount,
}: DocumentPreviewProps): ReactElement {
  const { paddingLeft, paddingRight, lineHeight } = textStyle;
  const textWidth = width - paddingLeft - paddingRight;
  return (
    <View
      style={{
        width,
        height: lineCount * lineHeight,
        paddingLeft,
        paddingRight,
        overflow: 'hidden',
      }}
    >
      {listPreviewRows(document, lineCount).map((row, index) =>
        row.block.type === 'photo' || row.block.type === 'drawing' ? (
          <PreviewMediaRow
            key={index}
            block={row.block}
            textWidth={textWidth}
            textStyle={textStyle}
          />
        ) : (
          <PreviewTextRow key={index} row={row} textStyle={textStyle} />
        ),
      )}
    </View>
  );
}
