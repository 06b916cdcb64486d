import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

// Optimising the embedded engine's WebAssembly takes V8 longer than these short-lived processes gain from it.
const BUILT = [
  process.execPath,
  '--liftoff-only',
  fileURLToPath(new URL('../../dist/cli.js', import.meta.url)),
];

export interface Settings {
  DATA_DIR: string;
  DATABASE_URL?: string;
  /** An installed `yardline`, to run in place of this checkout's build. */
  PROGRAM?: string;
  [name: string]: string | undefined;
}

/** Starts `yardline` as a process of its own. The caller must see that it ends. */
export function startProgram({ PROGRAM, ...settings }: Settings, args: string[]) {
  // No setting of the developer's own may reach the process.
  const env = { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...settings };
  const [program, ...first] = PROGRAM ? [PROGRAM] : BUILT;
  const child = spawn(program!, [...first, ...args], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { child, ended, stop, output: () => output };
}

/** Waits until a started server listens. */
export function addressOf({ child, ended, output }: ReturnType<typeof startProgram>) {
  return new Promise<string>((resolve, reject) => {
    const watch = () => {
      const address = /running at (\S+)\/app\//.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    };
    child.stdout.on('data', watch);
    void ended.then(() => reject(new Error(`The server ended before it listened:\n${output()}`)));
  });
}

/** Runs a command and answers what it printed. It throws if the command fails. */
export async function runCommand(settings: Settings, ...args: string[]) {
  const { code, output } = await startProgram(settings, args).ended;
  if (code !== 0) throw new Error(`yardline ${args.join(' ')} failed:\n${output}`);
  return output;
}

/** A server that runs until `stop` is called, so several tests or a script can share it. */
export async function startServer(settings: Settings) {
  const program = startProgram({ LOG_LEVEL: 'error', ...settings }, ['serve']);
  return { url: await addressOf(program), stop: () => program.stop() };
}
