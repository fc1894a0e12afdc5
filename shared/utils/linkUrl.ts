const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)[^\s<>]+$/i;
const EMAIL_PATTERN = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const HOST_PATTERN = /^[^\s@:/.]+(\.[^\s@:/.]+)+(:\d+)?([/?#]|$)/;

export function isSafeLinkUrl(url: unknown): url is string {
  return typeof url === 'string' && SAFE_URL_PATTERN.test(url);
}

function addMissingScheme(address: string): string {
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  return HOST_PATTERN.test(address) ? `https://${address}` : address;
}

/** Returns the web, mail or phone URL that `text` stands for, or null when it is anything else. */
export function parseLinkUrl(text: string): string | null {
  const url = addMissingScheme(text.trim());
  return isSafeLinkUrl(url) ? url : null;
}
