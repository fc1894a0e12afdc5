import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, Spacing } from '@/shared/constants/layout';
import type { PaperTheme } from '@/shared/constants/paperThemes';
import { PaperTextureView } from './PaperTextureView';

/** Fills its parent with the colour, grain and margin line of `theme`. The ruling is drawn with the text. */
export function Paper({ theme, scale = 1 }: { theme: PaperTheme; scale?: number }): ReactElement {
  const marginLineLeft = (theme.paddingLeft - Spacing.md) * scale;
  return (
    <View style={[styles.paper, { backgroundColor: theme.paperColor }]}>
      {theme.grain && <PaperTextureView texture={theme.grain} scale={scale} />}
      {theme.marginLineColor !== null && (
        <View style={styles.column}>
          <View
            style={[
              styles.marginLine,
              { marginLeft: marginLineLeft, backgroundColor: theme.marginLineColor },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  marginLine: { flex: 1, width: 1 },
});
