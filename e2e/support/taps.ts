import type { Page } from '@playwright/test';

/** Counts taps and clicks from now until the page reloads. `fill` is not counted, so tap the field first. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { taps: 0 };
    window.addEventListener('pointerdown', () => state.taps++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
