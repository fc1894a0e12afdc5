import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Session } from '@/shared/api/generated';
import { API_URL, PREVIEW_URL } from './environment';

interface DeviceOptions extends BrowserContextOptions {
  /** The deep link to open, such as `/plan/calendar`. */
  path?: string;
  /** Sets the device's clock, which then runs on. */
  time?: Date;
  /** Runs before the app loads. */
  preparePage?(page: Page): Promise<unknown>;
}

/** Opens the app on a new phone with its own storage, signed in to `session` unless it is null. */
type OpenDevice = (session: Session | null, options?: DeviceOptions) => Promise<Page>;

function createStoredValues(session: Session | null) {
  const values = [{ name: 'apiUrl', value: API_URL }];
  if (!session) return values;
  const accountId = session.account.id;
  return [
    ...values,
    {
      name: 'accountIndex',
      value: JSON.stringify({ accountIds: [accountId], activeAccountId: accountId }),
    },
    { name: `account.${accountId}`, value: JSON.stringify(session) },
  ];
}

export const test = base.extend<{ openDevice: OpenDevice; consoleErrors: string[] }>({
  /** A test fails if this is not empty at its end. One that provokes an error removes it. */
  consoleErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  openDevice: async ({ browser, consoleErrors }, use, testInfo) => {
    const pages: Page[] = [];

    await use(async (session, { path = '/', time, preparePage, ...contextOptions } = {}) => {
      const storageState = {
        cookies: [],
        origins: [{ origin: PREVIEW_URL, localStorage: createStoredValues(session) }],
      };
      const page = await (await browser.newContext({ storageState, ...contextOptions })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        // The browser itself logs each refused or offline request.
        if (
          message.type() === 'error' &&
          !/Failed to load resource|WebSocket connection/.test(message.text())
        )
          consoleErrors.push(message.text());
      });
      // A notched phone's insets, which also put the screenshots in the proportions of a real screen.
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 44, bottom: 20 },
      });
      if (time) await page.clock.setSystemTime(time);
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await page.context().close();
    }
  },
});

export { expect };
