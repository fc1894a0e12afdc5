import type { DocumentNode } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingView } from '@/features/drawing/components/DrawingView';
import { AttachmentImage } from '@/features/photos/components/AttachmentImage';
import { PHOTO_FRAME, type RichTextStyle } from '@/shared/constants/richTextStyles';
import { getMediaAttributes } from '../utils/mediaAttributes';

interface PreviewMediaRowProps {
  block: DocumentNode;
  textWidth: number;
  textStyle: RichTextStyle;
}

export function PreviewMediaRow({
  block,
  textWidth,
  textStyle: { lineHeight, tone, hasPhotoFrames },
}: PreviewMediaRowProps): ReactElement {
  const { attachmentId, aspectRatio, widthRatio } = getMediaAttributes(block.attrs);
  const size = { width: textWidth * widthRatio, height: (textWidth * widthRatio) / aspectRatio };
  const frameWidth = lineHeight / 4;
  // Whole rows keep the text below on the ruling.
  const rowCount = Math.ceil((size.height + frameWidth) / lineHeight);

  return (
    <View style={[styles.row, { height: rowCount * lineHeight }]}>
      {block.type === 'drawing' ? (
        <DrawingView attachmentId={attachmentId} tone={tone} style={size} />
      ) : (
        <View style={[size, hasPhotoFrames && [styles.frame, { padding: frameWidth }]]}>
          <AttachmentImage attachmentId={attachmentId} label="Photo" style={styles.photo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    backgroundColor: PHOTO_FRAME.color,
    boxShadow: PHOTO_FRAME.shadow,
    transform: [{ rotate: '-2deg' }],
  },
  photo: { flex: 1 },
});
