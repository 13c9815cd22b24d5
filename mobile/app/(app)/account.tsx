import type { ReactElement } from 'react';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { Invites } from '@/components/account/Invites';
import { Members } from '@/components/account/Members';
import { NameRow } from '@/components/account/NameRow';
import { SampleNotice } from '@/components/account/SampleNotice';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Header, RowGroup, Screen, ScrollBody } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { t } from '@/i18n';

export default function AccountRoute(): ReactElement {
  const { account, isOwner } = useProfile();
  return (
    <Screen>
      <Header back title={t('account.title')} subtitle={account.name} />
      <ScrollBody>
        <SampleNotice />
        <RowGroup title={t('account.you.title')}>
          <NameRow />
          <SignOutRow />
        </RowGroup>
        {isOwner && (
          <>
            <Members />
            <Invites />
            <RowGroup>
              <DeleteAccountRow />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
