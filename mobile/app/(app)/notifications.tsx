import type { ReactElement } from 'react';
import { AlertsPermissionCard } from '@/components/notifications/AlertsPermissionCard';
import { ChannelProblems } from '@/components/notifications/ChannelProblems';
import { NoticeSwitches } from '@/components/notifications/NoticeSwitches';
import { PhoneSection } from '@/components/notifications/PhoneSection';
import { Header, Screen, ScrollBody } from '@/components/ui';
import { t } from '@/i18n';

export default function NotificationsRoute(): ReactElement {
  return (
    <Screen>
      <Header back title={t('notifications.title')} subtitle={t('notifications.subtitle')} />
      <ScrollBody>
        <AlertsPermissionCard />
        <ChannelProblems />
        <PhoneSection />
        <NoticeSwitches />
      </ScrollBody>
    </Screen>
  );
}
