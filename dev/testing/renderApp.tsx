import { act, renderRouter } from 'expo-router/testing-library';

import { AppShell } from '@/components/shell/app-shell';
import { createRuntime, RuntimeContext } from '@/context/runtime';
import { createDeviceServices } from '@/services/device-services';

import { NOW } from './ledger';
import { createScreenTables } from './screens';

const tables = createScreenTables(false);

/** Runs `action`, then the promises and the timers of the next second. */
export async function performAction(action?) {
  await act(async () => action?.());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Launches the app with the production services and the sample business. */
export async function renderApp(initialUrl) {
  jest.useFakeTimers({ now: NOW });
  const runtime = createRuntime(createDeviceServices());
  runtime.records.replaceRecords(tables);
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <AppShell>{children}</AppShell>
      </RuntimeContext>
    ),
  });
  await performAction();
  return runtime;
}
