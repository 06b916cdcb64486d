import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

/** What one of Expo's tools says that it would put into a native build. */
async function ask(...command: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', API_URL: undefined };
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command, '--json'], {
    cwd: new URL('../mobile', import.meta.url),
    env,
  });
  return JSON.parse(stdout);
}

test('a phone build asks for no push, and has no server unless it is given one', async () => {
  const { ios, android, extra } = await ask('expo', 'config', '--type', 'introspect');
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('Yardline');
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(android.blockedPermissions).toContain('com.google.android.c2dm.permission.RECEIVE');
  expect(extra.apiUrl).toBeUndefined();
});

test('Android compiles the camera itself, since the ready-made one holds the barcode scanner', async () => {
  const { configuration } = await ask('expo-modules-autolinking', 'resolve', '--platform', 'android');
  expect(configuration.buildFromSource).toEqual(['expo-camera']);
});
