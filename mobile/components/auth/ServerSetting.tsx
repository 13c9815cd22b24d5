import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '@/components/ui';
import { t } from '@/i18n';
import { changeServerAddress, parseServerAddress, serverAddress } from '@/services/serverAddress';
import { useStore } from '@/utils/store';

export function ServerSetting(): ReactElement {
  const address = useStore(serverAddress);
  const queryClient = useQueryClient();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState(address);
  const [error, setError] = useState<string>();

  const save = async (): Promise<void> => {
    const parsed = parseServerAddress(typed);
    setError(parsed ? undefined : t('auth.server.invalid'));
    if (!parsed) return;
    await changeServerAddress(parsed);
    setOpen(false);
    await queryClient.resetQueries();
  };

  return (
    <>
      <Button
        compact
        variant="neutral"
        icon="server-outline"
        label={address ? t('auth.server.current', { address }) : t('auth.server.unset')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('auth.server.title')}
        message={t('auth.server.message')}
        submit={{ label: t('common.save'), onPress: save }}
        onClose={() => setOpen(false)}
      >
        <TextField
          label={t('auth.server.title')}
          placeholder={t('auth.server.placeholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChange={setTyped}
          error={error}
        />
      </Sheet>
    </>
  );
}
