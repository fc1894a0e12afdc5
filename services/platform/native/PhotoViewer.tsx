import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '../photoViewer';

export function NativePhotoViewer({
  uris,
  initialIndex,
  renderHeader,
  onClose,
}: PhotoViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      presentationStyle="overFullScreen"
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      onRequestClose={onClose}
    />
  );
}
