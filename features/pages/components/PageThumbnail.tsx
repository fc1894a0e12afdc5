import type { DocumentNode } from '@dayleaf/core';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DocumentPreview } from '@/features/editor/components/DocumentPreview';
import { Radius } from '@/shared/constants/layout';
import { PAPER_SHADOW, type PaperTheme } from '@/shared/constants/paperThemes';
import { RICH_TEXT_FONTS } from '@/shared/constants/richTextFonts';
import { Paper } from './Paper';
import { PaperTextureView } from './PaperTextureView';

export const PAGE_ASPECT_RATIO = 0.81;

/** From this width on, text has its full size. Narrower thumbnails shrink it in proportion. */
const FULL_SCALE_WIDTH = 240;
const SPINE_RADIUS = 3;

interface PageThumbnailProps {
  theme: PaperTheme;
  document: DocumentNode;
  width: number;
  height?: number;
}

/** A sheet of the page's own paper with the start of its content. Decorative: its control has the label. */
export function PageThumbnail({
  theme,
  document,
  width,
  height,
}: PageThumbnailProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(RICH_TEXT_FONTS);
  const sheetHeight = height ?? width / PAGE_ASPECT_RATIO;
  // A whole-point line height keeps the text and the ruling from drifting apart.
  const lineHeight = Math.max(
    1,
    Math.round(theme.lineHeight * Math.min(1, width / FULL_SCALE_WIDTH)),
  );
  const scale = lineHeight / theme.lineHeight;
  const topMargin = Math.round(lineHeight / 2);
  const textStyle = {
    ...theme,
    lineHeight,
    fontSize: theme.fontSize * scale,
    paddingLeft: theme.paddingLeft * scale,
    paddingRight: theme.paddingRight * scale,
  };
  const corners = {
    borderRadius: SPINE_RADIUS,
    borderTopRightRadius: Radius.xl * scale,
    borderBottomRightRadius: Radius.xl * scale,
  };

  return (
    <View aria-hidden style={[styles.shadow, corners, { width, height: sheetHeight }]}>
      <View style={[styles.sheet, corners, { paddingTop: topMargin }]}>
        <Paper theme={theme} scale={scale} />
        <View style={styles.body}>
          {theme.ruling && <PaperTextureView texture={theme.ruling} scale={scale} />}
          {(areFontsLoaded || fontError) && (
            <DocumentPreview
              document={document}
              textStyle={textStyle}
              width={width}
              lineCount={Math.floor(sheetHeight / lineHeight) - 1}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: PAPER_SHADOW, pointerEvents: 'none' },
  sheet: { flex: 1, overflow: 'hidden' },
  body: { flex: 1 },
});
