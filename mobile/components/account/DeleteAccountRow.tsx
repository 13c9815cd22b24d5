import { useState, type ReactElement } from 'react';
import { LinkRow, Sheet, TextField } from '@/components/ui';
import { useAccountDeletion } from '@/hooks/useSessionActions';
import { t } from '@/i18n';

export function DeleteAccountRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState('');
  const deletion = useAccountDeletion();
  return (
    <>
      <LinkRow
        icon="trash-outline"
        tone="danger"
        title={t('account.deletion.action')}
        hint={t('account.deletion.hint')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        submit={{
          label: t('account.deletion.confirm'),
          variant: 'danger',
          disabled: typed.trim().toUpperCase() !== t('account.deletion.word'),
          busy: deletion.isPending,
          onPress: deletion.mutate,
        }}
        error={deletion.error}
        onClose={() => setAsking(false)}
        onClosed={() => setTyped('')}
      >
        <TextField
          label={t('account.deletion.label')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChange={setTyped}
        />
      </Sheet>
    </>
  );
}
