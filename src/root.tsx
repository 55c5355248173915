import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppShell } from '@/components/shell/app-shell';
import { createRuntime, RuntimeContext } from '@/context/runtime';
import type { Services } from '@/services/types';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Opens the records with `services` and returns the app's root component. Called once, by an entry. */
export function createRootComponent(services: Services) {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  return function Root() {
    return (
      <RuntimeContext value={runtime}>
        <AppShell>
          <ExpoRoot context={routeContext} />
        </AppShell>
      </RuntimeContext>
    );
  };
}
