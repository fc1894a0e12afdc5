export function NativePhotoViewer(): null {
  return null;
}
