/** A title wraps on screen but is one line, so pasted line breaks become spaces. */
export function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
