import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CLI = ['--import=tsx', fileURLToPath(new URL('../../server/cli.ts', import.meta.url))];

export interface Place {
  DATA_DIR: string;
  DATABASE_URL?: string;
}

// No setting of the developer's own may reach the process.
const envOf = (place: Place) => ({ PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ...place });

/** Runs a `yardline` command and answers what it printed. It throws if the command fails. */
export async function runCommand(place: Place, ...args: string[]) {
  return (await promisify(execFile)(process.execPath, [...CLI, ...args], { env: envOf(place) })).stdout;
}

/** `yardline serve`, until `stop` is called. It is not tied to one test, so tests and scripts can share it. */
export async function startServer(place: Place) {
  const child = spawn(process.execPath, [...CLI, 'serve'], {
    env: envOf(place),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /running at (\S+)\/app\//.exec(output)?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(`The server ended before it listened:\n${output}`)));
  });
  async function stop() {
    child.kill();
    await ended;
  }
  return { url, stop };
}
