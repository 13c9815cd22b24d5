import { useState, type ReactElement } from 'react';
import { LinkRow, Notice, Sheet } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useSignOut } from '@/hooks/useSessionActions';
import { useUnsentEdits } from '@/hooks/useUnsentEdits';
import { t } from '@/i18n';

export function SignOutRow(): ReactElement {
  const { account } = useProfile();
  const [asking, setAsking] = useState(false);
  const { count } = useUnsentEdits();
  const signOut = useSignOut();
  return (
    <>
      <LinkRow
        icon="log-out-outline"
        tone="neutral"
        title={t('account.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('account.signOut.title')}
        message={t(account.sample ? 'account.signOut.sampleMessage' : 'account.signOut.message')}
        submit={{
          label: t('account.signOut.action'),
          variant: count > 0 ? 'danger' : 'primary',
          busy: signOut.isPending,
          onPress: signOut.mutate,
        }}
        onClose={() => setAsking(false)}
      >
        {count > 0 && <Notice tone="warning" message={t('account.signOut.unsent', { count })} />}
      </Sheet>
    </>
  );
}
