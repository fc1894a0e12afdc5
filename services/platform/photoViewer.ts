import type { ReactElement } from 'react';

/** A full-screen viewer that zooms, and swipes between photos. It is open while it is mounted. */
export interface PhotoViewerProps {
  uris: string[];
  initialIndex: number;
  renderHeader(index: number): ReactElement;
  onClose(): void;
}
