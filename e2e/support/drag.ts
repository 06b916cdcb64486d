import type { Locator, Page } from '@playwright/test';

export async function centreOf(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a real touch on the screen, since Playwright itself can only tap. */
export async function touchDown(page: Page, start: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let at = start;
  return {
    async slideTo(x: number, y = at.y) {
      const from = at;
      for (let step = 1; step <= 10; step++) {
        at = { x: from.x + ((x - from.x) * step) / 10, y: from.y + ((y - from.y) * step) / 10 };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [at] });
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    lift: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
