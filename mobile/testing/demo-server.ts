import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { http } from '@/store/store';

const ROOT = path.join(__dirname, '../..');

/** Sends the app's calls to a real server with the demo's data, in place of the stand-in. Answers how to stop it. */
export async function startDemoServer() {
  // Optimising the embedded engine's WebAssembly would take longer than this short-lived server gains from it.
  const server = spawn(process.execPath, ['--liftoff-only', 'dist/cli.js', 'serve', '--demo'], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'close');
  const [greeting] = await Promise.race([once(createInterface(server.stdout), 'line'), ended]);
  const address = /http:\/\/[\d.:]+/.exec(greeting)?.[0];
  if (!address) throw new Error('The demo server did not start');

  // The presets load axios's build for phones, whose network does not exist here.
  http.defaults.adapter = require('axios/dist/node/axios.cjs').getAdapter('http');
  http.defaults.baseURL = address;
  http.defaults.proxy = false;
  return async () => {
    server.kill();
    await ended;
  };
}

/** `user` is the part of a demo account's address before the @. */
export async function demoSignIn(user) {
  return (await http.post('/auth/login', { email: `${user}@demo.example`, password: 'yardline-demo' })).data;
}
