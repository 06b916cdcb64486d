import 'react-native-gesture-handler/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import axios from 'axios';
import { standIn } from './stand-in';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  const useSharedValue = (value) =>
    require('react').useState(() => ({
      value,
      get() {
        return this.value;
      },
      set(next) {
        this.value = next;
      },
      addListener() {},
      removeListener() {},
    }))[0];
  return { ...mock, useSharedValue };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// Nothing has a size here, so lists are told one and sheets and toasts appear without sliding.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
}));
jest.mock('react-native-toast-message/lib/src/components/AnimatedContainer', () => ({
  AnimatedContainer: ({ children }) => children,
}));
jest.mock('react-native-actions-sheet', () => ({ __esModule: true, default: ({ children }) => children }));

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    deleteItemAsync: async (key) => void keychain.delete(key),
    setItemAsync: async (key, value) => {
      if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error('The keychain refuses this');
      keychain.set(key, value);
    },
  };
});
jest.mock('@/platform/local-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@/platform/api-url', () => ({ FIXED_API_URL: 'http://localhost:4000', DEFAULT_API_URL: null }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `yardline://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@/platform/photo-files', () => require('./photo-device').photoFilesModule);
jest.mock('@/platform/small-copies', () => require('./snapshot-files'));
jest.mock('@/platform/yard-file', () => require('./snapshot-files'));
// Tests tap faster than any finger. Those about double taps undo this.
jest.mock('@/components/double-tap', () => ({ restButtons() {}, useAreButtonsResting: () => false }));
jest.mock('expo-camera', () => require('./photo-device').cameraModule);
jest.mock('@/platform/share', () => ({
  ...jest.requireActual('@/platform/share'),
  shareFile: jest.fn(),
  forgetSharedFiles: jest.fn(),
}));

axios.defaults.adapter = standIn.adapter;
configure({ asyncUtilTimeout: 15_000 });
beforeEach(() => standIn.reset());
// Ahead of the library's own clean-up, which waits a turn first and so lets timers update the screen outside `act`.
afterEach(cleanupAsync);
afterEach(() => standIn.failOnUnknownCalls());

// The timers of the cache, the toasts and redux-persist would otherwise outlive the test file, and hold its worker.
const timers = new Set();
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = global[name];
  global[name] = Object.assign((...args) => {
    const timer = startTimer(...args);
    timers.add(timer);
    return timer;
  }, startTimer);
}
afterAll(() => timers.forEach(clearTimeout));
