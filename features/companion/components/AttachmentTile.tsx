import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AttachmentImage } from '@/features/photos/components/AttachmentImage';
import { findAttachment, type LocalAttachment } from '@/repositories/attachments';
import { uploadProgressStore } from '@/services/attachments/uploadAttachments';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { formatFileSize } from '@/shared/utils/formatNumber';

interface AttachmentTileProps {
  attachmentId: string;
  fileName?: string;
  onRemove?(): void;
}

function describeUpload(attachment: LocalAttachment | null): string {
  if (!attachment) return 'From another device';
  if (attachment.uploadState === 'rejected') return "Couldn't upload";
  return formatFileSize(attachment.byteCount);
}

/** A file of a message, with its upload progress. One that another device sent is not downloaded. */
export function AttachmentTile({
  attachmentId,
  fileName,
  onRemove,
}: AttachmentTileProps): ReactElement {
  const styles = useStyles();
  const { data: attachment } = useLocalQuery({
    queryKey: ['localAttachment', attachmentId],
    topics: ['attachment'],
    load: (database) => findAttachment(database, attachmentId),
  });
  const uploadedFraction = useStore(uploadProgressStore, (progress) =>
    progress.attachmentId === attachmentId ? progress.fraction : 0,
  );
  const isPhoto = attachment?.contentType.startsWith('image/');
  const kindLabel = isPhoto ? 'Photo' : 'PDF';
  const name = fileName ?? (attachment ? kindLabel : 'Attachment');

  return (
    <View style={styles.tile}>
      {isPhoto ? (
        <AttachmentImage
          attachmentId={attachmentId}
          label="Attached photo"
          style={styles.preview}
        />
      ) : (
        <View style={styles.preview}>
          <Icon name="file-text" color="accent" />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {attachment?.uploadState === 'pending' ? (
          <ProgressBar fraction={uploadedFraction} label={`Uploading ${name}`} />
        ) : (
          <Text
            variant="caption"
            color={attachment?.uploadState === 'rejected' ? 'danger' : 'textSecondary'}
          >
            {attachment !== undefined && describeUpload(attachment)}
          </Text>
        )}
      </View>
      {onRemove && (
        <IconButton icon="x" label={`Remove ${name}`} variant="plain" onPress={onRemove} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: Radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  preview: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
    backgroundColor: colors.accentBackground,
  },
  labels: { minWidth: 84, maxWidth: 180, gap: Spacing.xxs, paddingHorizontal: 10 },
}));
