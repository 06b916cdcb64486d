// Runs Expo's command line on the app, without its calls to Expo's own servers.
import { run } from './run.js';

run('npm', ['exec', '--workspace=mobile', '--', 'expo', ...process.argv.slice(2)], {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});
