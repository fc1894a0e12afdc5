/** JSON.stringify writes NUL and every lone surrogate as such an escape. */
const UNSAFE_ESCAPE_PATTERN = /\\u(0000|d[89a-f])/;

/** Removes NUL and replaces lone surrogates, either of which would abort a PostgreSQL statement. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Applies `sanitizeText` to every key and string in `value`, whose depth must already be bounded. */
export function sanitizeJson(value: unknown): unknown {
  if (!UNSAFE_ESCAPE_PATTERN.test(JSON.stringify(value))) return value;
  if (typeof value === 'string') return sanitizeText(value);
  if (Array.isArray(value)) return value.map(sanitizeJson);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [sanitizeText(key), sanitizeJson(child)]),
  );
}
