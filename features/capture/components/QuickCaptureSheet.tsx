export function QuickCaptureSheet(): null {
  return null;
}
