import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** A row's or card's name is its title, followed by its details. */
export function getItemRow(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

/** Opens the quick capture sheet and types `text`. */
export async function typeQuickCapture(page: Page, text: string) {
  await getButton(page, 'Quick add').tap();
  // Filling a sheet that is still off screen makes the browser scroll its container.
  await expect(getButton(page, 'More details')).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('textbox', { name: 'What do you want to add?' }).fill(text);
}

/** Closes the top sheet as Android's back button does, and waits until `remainingCount` are open. */
export async function closeSheet(page: Page, remainingCount = 0) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(remainingCount);
}
