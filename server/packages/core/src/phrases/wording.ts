export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Phone keyboards type curly apostrophes. The result has the length of `text`. */
export function straightenApostrophes(text: string): string {
  return text.replace(/[‘’]/g, "'");
}

/** Capitalizes the first word, unless it is a link or has its own capitals, as "iPhone" does. */
export function capitalizeTitle(title: string): string {
  if (/^\S*(?:[A-Z@]|[.:/]\S)/.test(title)) return title;
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** Removes a pair of quotation marks that encloses all of `text`. */
export function removeQuotationMarks(text: string): string {
  return text.replace(/^["“']([^"“”]*)["”']$/, '$1').trim();
}
