import { Tabs } from 'expo-router/js-tabs';

import { renderScreenScope } from '@/components/shell/screen-scope';
import { TabBar, TABS } from '@/components/shell/tab-bar';

export default function TabRoutes() {
  return (
    <Tabs
      screenLayout={renderScreenScope}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
