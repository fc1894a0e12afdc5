import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ATTACHMENT_RETRY_OPTIONS } from '@/services/attachments/attachmentRetry';
import { getAttachmentUri } from '@/services/attachments/attachmentStore';
import { useAccountSession } from '@/services/session/SessionContext';
import { AttachmentPlaceholder } from './AttachmentPlaceholder';

interface AttachmentImageProps {
  attachmentId: string;
  label: string;
  /** Must give the frame a size. The photo is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

export function AttachmentImage({
  attachmentId,
  label,
  style,
}: AttachmentImageProps): ReactElement {
  const session = useAccountSession();
  const { data: uri, failureCount } = useQuery({
    queryKey: ['attachmentUri', attachmentId],
    queryFn: () => getAttachmentUri(session, attachmentId),
    ...ATTACHMENT_RETRY_OPTIONS,
  });
  const isUnavailable = !uri && failureCount > 0;

  return (
    <View
      accessible
      role="img"
      aria-label={isUnavailable ? `${label}, not downloaded yet` : label}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={attachmentId}
          // The file is already on disk, and a cached copy would outlive sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AttachmentPlaceholder
          icon={isUnavailable ? 'download-cloud' : 'image'}
          message={isUnavailable ? 'Not downloaded yet' : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
