// Real touch input through the DevTools protocol, which Playwright's own API limits to taps.
import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const FRAME_MS = 16;
/** Chromium takes a tap this soon after a drag as stopping its fling, and sends no click. */
const FLING_MS = 1000;
export const LONG_PRESS_MS = 700;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor();
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts one finger on each of `startPoints`. They stay down until `releaseFingers`. */
export async function startTouch(page: Page, ...startPoints: Point[]) {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  let currentPoints = startPoints;
  await dispatchTouch('touchStart', startPoints);

  async function moveFingers(endPoints: Point[], stepCount = 12) {
    for (let step = 1; step <= stepCount; step++) {
      const progress = step / stepCount;
      await dispatchTouch(
        'touchMove',
        currentPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * progress,
          y: y + (endPoints[index].y - y) * progress,
        })),
      );
      await page.waitForTimeout(FRAME_MS);
    }
    currentPoints = endPoints;
  }

  return { moveFingers, releaseFingers: () => dispatchTouch('touchEnd', []) };
}

/** Drags one finger, after holding it still for `holdMs`. */
export async function dragByTouch(page: Page, start: Point, end: Point, { holdMs = 0 } = {}) {
  const touch = await startTouch(page, start);
  await page.waitForTimeout(holdMs);
  await touch.moveFingers([end]);
  await touch.releaseFingers();
  await page.waitForTimeout(FLING_MS);
}

export async function swipeHorizontally(locator: Locator, distance: number) {
  const { x, y } = await getCenter(locator);
  await dragByTouch(locator.page(), { x: x - distance / 2, y }, { x: x + distance / 2, y });
}

export async function pressAndHold(locator: Locator) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await locator.page().waitForTimeout(LONG_PRESS_MS);
  await touch.releaseFingers();
}
