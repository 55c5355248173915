// Runs before each iOS and Android test file. It replaces native modules, below the libraries' JavaScript.
import { randomUUID } from 'node:crypto';

import { NativeModules, TextInput } from 'react-native';

import { billingModule } from './fakeNativeBilling';
import { createNativeModule } from './fakeNativeModule';
import { notificationModules } from './fakeNativeNotifications';

// These libraries cannot load without their native side, so their own Jest modes are used.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const expoModules = {
  ...notificationModules,
  StoreBilling: billingModule,
  ExpoCrypto: createNativeModule({ randomUUID }),
  ExpoSharing: createNativeModule({ async shareAsync() {} }),
};
for (const [name, nativeModule] of Object.entries(expoModules))
  nativeModule.__expo_module_name__ = name;

// jest-expo supplies the other modules, such as the in-memory FileSystem. As on a device, each name
// resolves to one instance, and there is no Expo Go.
const expoCore = jest.requireMock('expo-modules-core');
for (const method of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoCore[method];
  expoCore[method] = (name) =>
    name === 'ExpoGo' ? null : (expoModules[name] ??= requirePresetModule(name));
}

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  NativeModules[`RNC${name}`] = createNativeModule({
    open: async () => ({ action: 'dismissedAction' }),
  });

// React Native's Jest version of TextInput lacks this method.
TextInput.prototype.setSelection = jest.fn();
