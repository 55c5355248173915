// Renders every route with React Native's own components, which the browser tests never load.
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { AppShell } from '@/components/shell/app-shell';
import { createRuntime, RuntimeContext } from '@/context/runtime';
import { createStoreBilling } from '@/services/billing/store-billing';
import { NativeDateTimeInput } from '@/services/native-date-time-input';

import { createFakeNotifications } from '../dev/fakeNotifications';
import { createFakeSnapshotFiles } from '../dev/fakeSnapshotFiles';
import { createMemoryStorage } from '../dev/memoryStorage';
import { NOW } from '../dev/testing/ledger';
import {
  createScreenTables,
  MISSING_ROUTES,
  RECORD_ROUTES,
  STATIC_ROUTES,
} from '../dev/testing/screens';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const tables = createScreenTables(false);

function createWrapper() {
  const clock = { getNow: () => NOW };
  const { createKeyValueStore } = createMemoryStorage();
  const runtime = createRuntime({
    clock,
    createKeyValueStore,
    billing: createStoreBilling(null, clock),
    notifications: createFakeNotifications({ notifications: 'granted' }),
    files: {
      ...createFakeSnapshotFiles(createKeyValueStore('snapshot')),
      deleteCachedExports: jest.fn(),
    },
    DateTimeInput: NativeDateTimeInput,
  });
  runtime.records.replaceRecords(tables);
  return function Wrapper({ children }) {
    return (
      <RuntimeContext value={runtime}>
        <AppShell>{children}</AppShell>
      </RuntimeContext>
    );
  };
}

test.each([...STATIC_ROUTES, ...RECORD_ROUTES])('%s renders without errors', async (initialUrl) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const errorSpy = jest.spyOn(console, 'error').mockClear();
  renderRouter('src/app', { initialUrl, wrapper: createWrapper() });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getAllByRole('heading', { includeHiddenElements: true }).length).toBeGreaterThan(0);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryByText('Not found') !== null).toBe(MISSING_ROUTES.includes(initialUrl));
  expect(errorSpy).not.toHaveBeenCalled();
});
