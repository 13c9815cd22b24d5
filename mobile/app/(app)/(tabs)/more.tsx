import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/account/MoreMenu';
import { SampleNotice } from '@/components/account/SampleNotice';
import { AttentionStrip } from '@/components/orders/AttentionStrip';
import { Header, Screen, ScrollBody } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { t } from '@/i18n';

export default function MoreRoute(): ReactElement {
  const { member } = useProfile();
  return (
    <Screen>
      <Header title={t('common.tabs.more')} subtitle={`${member.name} · ${t(`account.roles.${member.role}`)}`} />
      <AttentionStrip />
      <ScrollBody>
        <SampleNotice />
        <MoreMenu />
      </ScrollBody>
    </Screen>
  );
}
