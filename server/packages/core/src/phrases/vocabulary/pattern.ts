/** A template tag for a case-insensitive RegExp that is composed of other pattern sources. */
export function createPattern(strings: TemplateStringsArray, ...sources: string[]): RegExp {
  return new RegExp(String.raw(strings, ...sources), 'i');
}

/** Like `createPattern`, but a match starts and ends at word boundaries. */
export function createWordPattern(strings: TemplateStringsArray, ...sources: string[]): RegExp {
  return createPattern`\b(?:${String.raw(strings, ...sources)})(?!\w)`;
}

/** Returns a pattern source that matches any of the comma-separated `alternatives`. */
export function createAlternation(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

export function findAllMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(pattern.source, 'gi'))];
}
