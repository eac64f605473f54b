import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabStrip } from '@/components/layout/TabStrip';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
