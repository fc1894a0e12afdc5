import type { Page } from '@playwright/test';

/**
 * Makes each SQLite statement that matches `sqlPattern` fail, or wait, which shows a screen's error
 * or loading state. A waiting statement also holds up all later ones. Returns the function that ends the fault.
 */
export async function injectStorageFault(page: Page, fault: 'fail' | 'wait', sqlPattern: RegExp) {
  // In a browser, expo-sqlite sends every statement to a worker.
  const endFault = await page.evaluateHandle(
    ([fault, sqlPattern]) => {
      const { postMessage } = Worker.prototype;
      const heldMessages = [];
      Worker.prototype.postMessage = function (message) {
        if (!sqlPattern.test(message.data?.source ?? '')) postMessage.call(this, message);
        else if (fault === 'wait') heldMessages.push([this, message]);
        else
          postMessage.call(this, {
            ...message,
            data: { ...message.data, source: 'injected fault' },
          });
      };
      return () => {
        Worker.prototype.postMessage = postMessage;
        for (const [worker, message] of heldMessages) worker.postMessage(message);
      };
    },
    [fault, sqlPattern] as const,
  );
  return () => endFault.evaluate((callback) => callback());
}
