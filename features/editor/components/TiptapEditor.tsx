export function TiptapEditor(): null {
  return null;
}
