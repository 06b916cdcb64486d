import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder, By, type WebElement } from 'selenium-webdriver';
import { vi } from 'vitest';

const PATIENCE = { timeout: 60_000, interval: 200 };

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** WebKitGTK, the engine of Safari, on a display of its own. It has no camera, as its made-up one never gets ready. */
export async function startWebKit() {
  const [port, home] = await Promise.all([freePort(), mkdtemp(join(tmpdir(), 'yardline-webkit-'))]);
  const display = spawn(
    'xvfb-run',
    ['-a', '-s', '-screen 0 1280x1024x24', 'WebKitWebDriver', `--port=${port}`],
    {
      // A group of its own, so that the display, the driver and the browser end together.
      detached: true,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        PATH: process.env.PATH,
        HOME: home,
        TMPDIR: home,
        WEBKIT_DISABLE_COMPOSITING_MODE: '1',
        NO_AT_BRIDGE: '1',
      },
    },
  );
  await once(display, 'spawn');
  const ended = once(display, 'exit');
  async function stop(): Promise<void> {
    if (display.exitCode === null) process.kill(-display.pid!);
    await ended;
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }

  async function connect() {
    await Promise.race([
      vi.waitFor(() => fetch(`http://127.0.0.1:${port}/status`), PATIENCE),
      ended.then(() => Promise.reject(new Error('WebKitWebDriver did not start'))),
    ]);
    return new Builder()
      .disableEnvironmentOverrides()
      .usingServer(`http://127.0.0.1:${port}`)
      .withCapabilities({
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': { args: ['--automation', '--enable-media-stream=false'] },
      })
      .build();
  }
  const driver = await connect().catch(async (error) => {
    await stop();
    throw error;
  });

  /** Earlier screens stay hidden in the page, so this waits for a visible match, and tries again if it goes. */
  const withShown = <Result>(xpath: string, use: (element: WebElement) => Promise<Result>) =>
    vi.waitFor(async () => {
      for (const element of (await driver.findElements(By.xpath(xpath))).reverse())
        if (await element.isDisplayed()) return use(element);
      const page = await driver.executeScript('return document.body.innerText');
      throw new Error(`Nothing shown matches ${xpath} in:\n${page}`);
    }, PATIENCE);

  const press = (name: string) =>
    withShown(
      `//*[(@aria-label="${name}" or (@role="radio" and .="${name}")) and not(@aria-disabled="true")]`,
      (control) => control.click(),
    );

  return {
    driver,
    see: (text: string) => withShown(`//*[contains(text(), "${text}")]`, async () => undefined),
    press,
    type: (label: string, text: string) =>
      withShown(`//input[@aria-label="${label}"]`, (input) => input.sendKeys(text)),
    /** WebDriver would cancel the picker that a press opens, so the picker is kept shut and handed the files. */
    async chooseFiles(name: string, paths: string[]) {
      await driver.executeScript('HTMLInputElement.prototype.dispatchEvent = () => true');
      await press(name);
      const input = await vi.waitFor(() => driver.findElement(By.css('input[type=file]')), PATIENCE);
      await input.sendKeys(paths.join('\n'));
    },
    until: (script: string) => vi.waitUntil(() => driver.executeScript(`return ${script}`), PATIENCE),
    close: () => driver.quit().finally(stop),
  };
}
