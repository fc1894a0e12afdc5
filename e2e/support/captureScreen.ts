import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'e2e/screenshots';
const SETTLE_MS = 500;
const OTHER_VIEWPORTS = {
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
};

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function expectNoSeriousViolations(page: Page, name: string) {
  // The preview's HTML shell is not part of the phone app.
  const { violations } = await new AxeBuilder({ page })
    .include('body')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/**
 * Writes the current screen as `<name>-light.png` and `<name>-dark.png`, and checks both with axe
 * unless SKIP_AXE is set. `includesOtherSizes` adds a small phone and a tablet.
 */
export async function captureScreen(page: Page, name: string, { includesOtherSizes = false } = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    if (!process.env.SKIP_AXE) await expectNoSeriousViolations(page, `${name}-${colorScheme}`);
  }
  if (!includesOtherSizes) return;

  const originalViewport = page.viewportSize()!;
  for (const [sizeName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}-${sizeName}`);
  }
  await page.setViewportSize(originalViewport);
}
