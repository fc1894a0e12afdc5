import type { Page } from '@playwright/test';

/** Taps the button that opens the document picker, and picks a file that holds `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  await (
    await chooserPromise
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
