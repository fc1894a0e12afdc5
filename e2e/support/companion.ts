import type { Locator, Page } from '@playwright/test';
import { getButton } from './itemActions';

/** Friday, January 8, at noon in New York. */
export const FRIDAY_NOON = new Date('2027-01-08T17:00:00Z');

export function getCompanionInput(page: Page) {
  return page.getByRole('textbox', { name: 'Ask the companion' });
}

export async function sendMessage(page: Page, text: string) {
  await getCompanionInput(page).fill(text);
  await getButton(page, 'Send').tap();
}

/** A card's name is its caption and its title, as in "Create reminder: Pay rent". */
export function getCard(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

export function getCardButton(card: Locator, name: string) {
  return card.getByRole('button', { name, exact: true });
}

export async function attachFile(
  page: Page,
  source: 'Choose a PDF' | 'Choose from library',
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  await getButton(page, 'Attach a photo or PDF').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).tap();
  await (await fileChooser).setFiles(file);
}

export function attachPdf(page: Page, buffer: Buffer) {
  return attachFile(page, 'Choose a PDF', {
    name: 'bill.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}
