import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { PhotoViewerProps } from '@/services/platform/photoViewer';
import { IconButton } from '@/shared/components/IconButton';
import { Colors } from '@/shared/constants/colors';
import { Spacing } from '@/shared/constants/layout';

/** Buttons stand in for the phone viewer's swipe and pinch. */
export function StandInPhotoViewer({
  uris,
  initialIndex,
  renderHeader,
  onClose,
}: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal aria-label="Photo viewer" onRequestClose={onClose}>
      <View style={styles.viewer}>
        <Image
          accessibilityLabel={`Photo ${index + 1}`}
          source={{ uri: uris[index] }}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, isZoomed && styles.zoomed]}
        />
        {renderHeader(index)}
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <IconButton
            icon="chevron-right"
            label="Next photo"
            isDisabled={index === uris.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: Colors.dark.backdrop,
  },
  zoomed: { transform: [{ scale: 2 }] },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: Spacing.lg,
    padding: Spacing.xxxl,
  },
});
