import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useOrdersBadge } from '@/hooks/orders/useAttention';
import { t } from '@/i18n';

const TABS = [
  { name: 'inventory', icon: 'ticket' },
  { name: 'orders', icon: 'receipt' },
  { name: 'payments', icon: 'wallet' },
  { name: 'analytics', icon: 'stats-chart' },
  { name: 'more', icon: 'grid' },
] as const;

export function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { isOwner } = useProfile();
  const waiting = useOrdersBadge();
  return (
    <FloatingTabBar
      tabs={TABS.filter(({ name }) => isOwner || name !== 'payments').map(({ name, icon }) => ({
        label: t(`common.tabs.${name}`),
        icon: `${icon}-outline`,
        chosenIcon: icon,
        badge: name === 'orders' ? waiting : undefined,
        chosen: state.routes[state.index]?.name === name,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
}
