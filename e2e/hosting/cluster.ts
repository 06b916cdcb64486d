import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Settings } from '../processes/program';
import { scratchFolder } from '../processes/yardline';

const VERSIONS = '/usr/lib/postgresql';
export const DATABASE_PASSWORD = 'a-database-password';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid!() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/**
 * A new PostgreSQL that the test may stop, whose one user has only the rights that the manual asks for.
 * POSTGRES_PROGRAMS can name the folder of another version than Debian's.
 */
export async function startCluster() {
  const programs =
    process.env.POSTGRES_PROGRAMS ?? join(VERSIONS, readdirSync(VERSIONS).sort().at(-1)!, 'bin');
  const [folder, port, owner] = [scratchFolder(), await freePort(), clusterOwner()];
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const env = { PGDATA: join(folder, 'cluster'), PGHOST: folder, PGPORT: String(port), PGUSER: 'postgres' };
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), args, { ...owner, env, cwd: folder, stdio: 'pipe' });

  let isRunning = false;
  function start() {
    run('pg_ctl', 'start', '--log=log', '-o', `-k ${folder} -h 127.0.0.1`);
    isRunning = true;
  }
  function stop(mode: 'fast' | 'immediate') {
    if (isRunning) run('pg_ctl', 'stop', `--mode=${mode}`);
    isRunning = false;
  }
  onTestFinished(() => stop('immediate'));

  run(
    'initdb',
    '--no-sync',
    '-U',
    'postgres',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--auth-local=trust',
    '--auth-host=scram-sha-256',
  );
  start();
  const asSuperuser = (statement: string) => String(run('psql', '-Atc', statement)).trim();

  /** A user and its database, both of this name. */
  function addStore(name: string, { rights = 'createrole', database = '' } = {}): Settings {
    asSuperuser(`create role ${name} login ${rights} password '${DATABASE_PASSWORD}'`);
    asSuperuser(`create database ${name} owner ${name} ${database}`);
    return {
      DATA_DIR: join(scratchFolder(), 'data'),
      DATABASE_URL: `postgres://${name}:${DATABASE_PASSWORD}@127.0.0.1:${port}/${name}`,
    };
  }
  return { store: addStore('yardline'), start, stop, run, folder, asSuperuser, addStore };
}
