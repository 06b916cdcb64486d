import { expect, test } from 'vitest';
import { publicUrlOf, readConfig } from './config';

const v4 = (address: string, internal = false) => ({ family: 'IPv4', address, internal });
const LOOPBACK = { lo: [v4('127.0.0.1', true)] };
const LAPTOP = {
  ...LOOPBACK,
  docker0: [v4('172.17.0.1')],
  eth0: [v4('169.254.10.2')],
  wlan0: [{ family: 'IPv6', address: 'fe80::1', internal: false }, v4('192.168.1.20')],
};

test.each([
  [{}, LAPTOP, 'http://127.0.0.1:4000'],
  [{ HOST: '::1' }, LAPTOP, 'http://[::1]:4000'],
  [{ HOST: '0.0.0.0' }, LAPTOP, 'http://192.168.1.20:4000'],
  [{ HOST: '::', PORT: '8080' }, LAPTOP, 'http://192.168.1.20:8080'],
  [{ HOST: '0.0.0.0' }, LOOPBACK, 'http://localhost:4000'],
  [{ HOST: '0.0.0.0', PUBLIC_URL: 'https://yard.example.com/' }, LAPTOP, 'https://yard.example.com'],
])('with %o, links start with an address that people can open (%#)', (settings, interfaces, url) => {
  expect(publicUrlOf(readConfig(settings), () => interfaces as any)).toBe(url);
});
