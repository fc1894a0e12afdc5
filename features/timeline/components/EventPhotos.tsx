import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentImage } from '@/features/photos/components/AttachmentImage';
import type { Item } from '@/shared/api/generated';
import { Badge } from '@/shared/components/Badge';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';

const MAX_SHOWN_PHOTO_COUNT = 3;

export interface EventPhotosProps {
  event: Item;
  onOpenPhoto(attachmentIds: string[], selectedId: string): void;
}

export function EventPhotos({
  event: { photos, title },
  onOpenPhoto,
}: EventPhotosProps): ReactElement {
  const hiddenCount = photos.length - MAX_SHOWN_PHOTO_COUNT;
  return (
    <View style={styles.strip}>
      {photos.slice(0, MAX_SHOWN_PHOTO_COUNT).map((attachmentId, index) => (
        <Touchable
          key={index}
          aria-label={`View photo ${index + 1} of ${photos.length}`}
          onPress={() => onOpenPhoto(photos, attachmentId)}
          style={index === 0 ? styles.firstTile : styles.tile}
        >
          <AttachmentImage attachmentId={attachmentId} label={title} style={styles.photo} />
          {hiddenCount > 0 && index === MAX_SHOWN_PHOTO_COUNT - 1 && (
            <View style={styles.hiddenCount}>
              <Badge label={`+${hiddenCount}`} color="textPrimary" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 6,
    width: '100%',
    maxWidth: 480,
    aspectRatio: 2.7,
    marginBottom: Spacing.sm,
  },
  firstTile: { flex: 1.55 },
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: Radius.md },
  hiddenCount: { position: 'absolute', right: 6, bottom: 6 },
});
