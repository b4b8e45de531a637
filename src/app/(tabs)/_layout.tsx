import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/navigation/tab-bar';
import { IsTabScreenContext } from '@/hooks/use-bottom-inset';

export default function TabsLayout() {
  return (
    <IsTabScreenContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </IsTabScreenContext>
  );
}
