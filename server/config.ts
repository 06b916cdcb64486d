import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import * as z from 'zod';

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://USER:PASSWORD@HOST/DATABASE')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'Expected addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export interface Config {
  host: string;
  port: number;
  publicUrl?: string;
  dataDirectory: string;
  databaseUrl?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  logLevel: string;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const parsed = settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) throw new Error(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
  const { data } = parsed;
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDirectory: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}

type Interfaces = ReturnType<typeof networkInterfaces>;

/** The networks of containers and virtual machines, which no phone is on. */
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|podman|cni|lxc|lxd)|VirtualBox|VMware|WSL/i;

/** This machine's address on its network, if it has one. */
function ownAddress(interfaces: Interfaces): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    )?.address;
}

/** Where people reach the server. */
export function publicUrlOf(
  { publicUrl, host, port }: Pick<Config, 'publicUrl' | 'host' | 'port'>,
  readInterfaces: () => Interfaces = networkInterfaces,
): string {
  if (publicUrl) return publicUrl;
  const name = ['0.0.0.0', '::'].includes(host) ? (ownAddress(readInterfaces()) ?? 'localhost') : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** The token stands after `#`, so that it reaches no log on the way. */
export function inviteUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/app/invite#token=${token}`;
}
