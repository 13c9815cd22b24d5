/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory runs before any import */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => require('./secure-store'));
jest.mock('expo-notifications', () => require('./notificationCentre').expoNotifications);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// react-native-modal still uses InteractionManager, which would be reported in every file that opens a sheet.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  const unlessKnown = (key: string, text: string): void =>
    void (/^InteractionManager/.test(text) || warnOnce(key, text));
  return { __esModule: true, default: unlessKnown };
});
// The real icon loads its font after rendering, outside any act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
