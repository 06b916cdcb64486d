import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    pollHandlers: Map<number, () => void>;
    quickPollHandlers: Map<number, () => void>;
  }
}

/** Records the app's poll timers for `pollNow`. Moving the page's clock would change the times that the app saves. */
export async function watchPolls(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const { setInterval, clearInterval } = window;
    window.pollHandlers = new Map();
    window.quickPollHandlers = new Map();
    Object.assign(window, {
      setInterval: (handler: () => void, delay?: number, ...args: unknown[]) => {
        const id = setInterval(handler as TimerHandler, delay, ...args);
        if (delay === 30_000) window.pollHandlers.set(id, handler);
        if (delay === 8000) window.quickPollHandlers.set(id, handler);
        return id;
      },
      clearInterval: (id: number) => {
        window.pollHandlers.delete(id);
        window.quickPollHandlers.delete(id);
        clearInterval(id);
      },
    });
  });
}

/** Runs the app's 30-second polls now. It fails if the app has none running. */
export async function pollNow(page: Page): Promise<void> {
  await page.waitForFunction(() => window.pollHandlers.size > 0);
  await page.evaluate(() => window.pollHandlers.forEach((handler) => handler()));
}

/** A device's first poll checks again all that it has fetched. This waits until that is over. */
export async function afterFirstPoll(page: Page): Promise<void> {
  await page.waitForFunction(() => JSON.parse(localStorage.getItem('yardline.cache') ?? '{}').cursor);
}
