import { spacePhoneNumber } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Button, Section, TextField } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';

export function PhoneSection(): ReactElement {
  const { phone } = useProfile().member;
  const [typed, setTyped] = useState<string | null>(null);
  const edit = useWrite('editProfile');

  const save = (): void => {
    if (typed === null) return;
    const number = typed.trim() || null;
    const onSuccess = (): void => {
      setTyped(null);
      toast.success(t(number ? 'notifications.phone.saved' : 'notifications.phone.removed'));
    };
    edit.mutate({ body: { phone: number } }, { onSuccess });
  };

  return (
    <Section icon="chatbubble-outline" title={t('notifications.phone.title')}>
      <TextField
        label={t('notifications.phone.label')}
        hint={t('notifications.phone.hint')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        value={typed ?? spacePhoneNumber(phone ?? '')}
        onChange={setTyped}
        onSubmitEditing={save}
        error={edit.error?.fields.phone ?? edit.error?.message}
      />
      {typed !== null && <Button label={t('notifications.phone.save')} busy={edit.isPending} onPress={save} />}
    </Section>
  );
}
