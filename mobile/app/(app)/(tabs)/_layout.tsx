import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { MainTabBar } from '@/components/shell/MainTabBar';
import { useProfile } from '@/contexts/SignedIn';

export default function TabsLayout(): ReactElement {
  const { isOwner } = useProfile();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      <Tabs.Screen name="orders" />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="payments" />
      </Tabs.Protected>
    </Tabs>
  );
}
