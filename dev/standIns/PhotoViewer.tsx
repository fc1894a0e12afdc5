export function StandInPhotoViewer(): null {
  return null;
}
