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

export function matchesAny(text: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}

/** Returns the match of the first of `patterns` that has one. */
export function findFirstMatch(text: string, patterns: RegExp[]): RegExpExecArray | null {
  return patterns.find((pattern) => pattern.test(text))?.exec(text) ?? null;
}

// Hermes compiles a RegExp each time that one is constructed, which `matchAll` does on every call.
const globalPatterns = new WeakMap<RegExp, RegExp>();

/** `pattern` must not match the empty string. */
export function findAllMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const globalPattern = globalPatterns.get(pattern) ?? new RegExp(pattern.source, 'gi');
  globalPatterns.set(pattern, globalPattern);
  const matches: RegExpExecArray[] = [];
  for (let match = globalPattern.exec(text); match; match = globalPattern.exec(text))
    matches.push(match);
  return matches;
}
