import { useState, type ReactElement } from 'react';
import { IconButton, Row, Sheet, TextField } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { besidesFields } from '@/utils/forms';

export function NameRow(): ReactElement {
  const { member } = useProfile();
  const [open, setOpen] = useState(false);
  const [name, setName] = useState(member.name);
  const edit = useWrite('editProfile');
  const close = (): void => setOpen(false);
  const save = (): void => edit.mutate({ body: { name } }, { onSuccess: close });
  return (
    <>
      <Row
        icon="person-outline"
        title={member.name}
        hint={member.email}
        hintOnOneLine
        trailing={<IconButton icon="create-outline" label={t('account.you.rename')} onPress={() => setOpen(true)} />}
      />
      <Sheet
        visible={open}
        title={t('account.you.rename')}
        submit={{ label: t('common.save'), busy: edit.isPending, onPress: save }}
        error={besidesFields(edit.error, 'name')}
        onClose={close}
      >
        <TextField
          label={t('account.you.name')}
          hint={t('account.you.nameHint')}
          autoComplete="name"
          value={name}
          onChange={setName}
          error={edit.error?.fields.name}
        />
      </Sheet>
    </>
  );
}
