import { getDeviceLocale } from './deviceLocale';

const BYTES_PER_KILOBYTE = 1024;

export function formatNumber(value: number): string {
  return value.toLocaleString(getDeviceLocale(), { maximumFractionDigits: 1 });
}

export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobyteCount < BYTES_PER_KILOBYTE
    ? `${formatNumber(kilobyteCount)} KB`
    : `${formatNumber(kilobyteCount / BYTES_PER_KILOBYTE)} MB`;
}
