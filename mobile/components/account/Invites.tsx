import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, LinkRow, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { formatMoment } from '@/utils/days';

export function Invites(): ReactElement {
  const invites = useRead('listInvites', {}).data?.items ?? [];
  const creation = useWrite('createInvite');
  const [showing, setShowing] = useState(false);
  const create = (): void => {
    if (!creation.isPending) creation.mutate({}, { onSuccess: () => setShowing(true), onError: toast.failure });
  };
  return (
    <>
      <RowGroup title={t('account.invites.title')}>
        <LinkRow
          icon="person-add-outline"
          title={t('account.invites.create')}
          hint={t('account.invites.createHint')}
          onPress={create}
        />
        {invites.map((invite) => (
          <UnusedInvite key={invite.id} {...invite} />
        ))}
      </RowGroup>
      <Sheet
        visible={showing}
        title={t('account.invites.code')}
        message={t('account.invites.message')}
        onClose={() => setShowing(false)}
      >
        {creation.data && <InviteCode code={creation.data.code} />}
      </Sheet>
    </>
  );
}

function InviteCode({ code }: { code: string }): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <>
      <View className="rounded-2xl bg-well p-5">
        <Text testID="invite-code" selectable variant="title" className="text-center tracking-wider">
          {code}
        </Text>
      </View>
      <Button
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'account.invites.copied' : 'account.invites.copy')}
        onPress={() => setStringAsync(code).then(setCopied)}
      />
    </>
  );
}

function UnusedInvite({ id, expiresAt }: { id: string; expiresAt: string }): ReactElement {
  const withdrawal = useWrite('revokeInvite');
  const when = formatMoment(expiresAt);
  return (
    <Row
      title={t('account.invites.unused')}
      hint={t('account.invites.expires', { when })}
      trailing={
        <Button
          compact
          variant="neutral"
          label={t('account.invites.withdraw')}
          accessibilityLabel={t('account.invites.withdrawOne', { when })}
          busy={withdrawal.isPending}
          onPress={() => withdrawal.mutate({ params: { id } }, { onError: toast.failure })}
        />
      }
    />
  );
}
