export function StandInRichEditor(): null {
  return null;
}
