import type { Member } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Button, Loaded, Pill, Row, RowGroup, Sheet } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';

export function Members(): ReactElement {
  const members = useRead('listMembers', {});
  const removal = useWrite('removeMember');
  const [asking, setAsking] = useState(false);
  const [chosen, setChosen] = useState<Member>();
  const name = chosen?.name ?? '';

  const ask = (member: Member): void => {
    removal.reset();
    setChosen(member);
    setAsking(true);
  };
  const onSuccess = (): void => {
    setAsking(false);
    toast.success(t('account.members.removed', { name }));
  };

  return (
    <>
      <Loaded query={members}>
        {({ items }) => (
          <RowGroup title={t('account.members.title')}>
            {items.map((member) => (
              <MemberRow key={member.id} member={member} onRemove={() => ask(member)} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Sheet
        visible={asking}
        title={t('account.members.removeTitle', { name })}
        message={t('account.members.removeMessage')}
        submit={{
          label: t('common.remove'),
          variant: 'danger',
          busy: removal.isPending,
          onPress: () => chosen && removal.mutate({ params: { id: chosen.id } }, { onSuccess }),
        }}
        error={removal.error}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function MemberRow({ member, onRemove }: { member: Member; onRemove: () => void }): ReactElement {
  const trailing =
    member.role === 'owner' ? (
      <Pill tone="brand" label={t('account.roles.owner')} />
    ) : (
      <Button
        compact
        variant="dangerSoft"
        label={t('common.remove')}
        accessibilityLabel={t('account.members.remove', { name: member.name })}
        onPress={onRemove}
      />
    );
  return <Row title={member.name} hint={member.email} hintOnOneLine trailing={trailing} />;
}
