export type PhotoViewerProps = object;
