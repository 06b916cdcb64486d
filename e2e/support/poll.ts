import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    pollHandlers: Map<number, () => void>;
  }
}

/** Notes the app's 30-second intervals. Moving the page's clock instead would skew every time that it records. */
export async function watchPolls(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const { setInterval, clearInterval } = window;
    window.pollHandlers = new Map();
    Object.assign(window, {
      setInterval: (handler: () => void, delay?: number, ...args: unknown[]) => {
        const id = setInterval(handler as TimerHandler, delay, ...args);
        if (delay === 30_000) window.pollHandlers.set(id, handler);
        return id;
      },
      clearInterval: (id: number) => {
        window.pollHandlers.delete(id);
        clearInterval(id);
      },
    });
  });
}

/** Does now what the app would do within 30 seconds. It fails if the app has no such poll running. */
export async function pollNow(page: Page): Promise<void> {
  await page.waitForFunction(() => window.pollHandlers.size > 0);
  await page.evaluate(() => window.pollHandlers.forEach((handler) => handler()));
}
