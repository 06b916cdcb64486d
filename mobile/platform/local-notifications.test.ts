jest.unmock('./local-notifications');
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage', () => ({
  warnOfExpoGoPushUsage() {
    throw new Error('Expo Go has no push');
  },
}));

test("notices load where the package's own index throws, as in Expo Go on Android", () => {
  expect(require('./system-notices').systemNotices.show).toBeInstanceOf(Function);
  expect(() => require('expo-notifications')).toThrow('Expo Go has no push');
});
