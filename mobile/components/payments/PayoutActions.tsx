import { centsOf, type Payout } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FailureNotice, Sheet, TextField } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { besidesFields } from '@/utils/forms';

export function PayoutActions({ payout }: { payout: Payout }): ReactElement {
  const { id, state, difference, orderIds } = payout;
  const online = useOnline();
  const reconcile = useWrite('reconcilePayout');
  const open = state !== 'reconciled';
  const balances = open && orderIds.length > 0 && centsOf(difference) === 0;
  const onSuccess = (): void => toast.success(t('payments.detail.reconciled'));

  return (
    <>
      <FailureNotice error={reconcile.error} />
      {balances && (
        <Button
          icon="checkmark-done"
          label={t('payments.detail.reconcile')}
          disabled={!online}
          busy={reconcile.isPending}
          onPress={() => reconcile.mutate({ params: { id } }, { onSuccess })}
        />
      )}
      <View className="flex-row gap-3">
        <FlagPayout payout={payout} />
        {open && (
          <Button
            variant={balances ? 'soft' : 'primary'}
            className="grow-[2]"
            icon="link"
            label={t('payments.detail.match')}
            disabled={!online}
            onPress={() => router.push(`/payout/${id}/match`)}
          />
        )}
      </View>
    </>
  );
}

function FlagPayout({ payout }: { payout: Payout }): ReactElement {
  const online = useOnline();
  const { mutate, isPending, error } = useWrite('flagPayout');
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState<string>();
  const note = typed ?? payout.note ?? '';

  const onSuccess = (): void => {
    setAsking(false);
    toast.success(t('payments.detail.flagged'));
  };
  const flag = (): void => mutate({ params: { id: payout.id }, body: { note } }, { onSuccess });

  return (
    <>
      <Button
        variant="dangerSoft"
        className="grow"
        icon="flag-outline"
        label={t('payments.detail.flag')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('payments.detail.flagTitle')}
        message={t('payments.detail.flagMessage')}
        submit={{ label: t('payments.detail.flagSubmit'), variant: 'danger', busy: isPending, onPress: flag }}
        error={besidesFields(error, 'note')}
        onClose={() => setAsking(false)}
      >
        <TextField
          multiline
          label={t('payments.detail.note')}
          value={note}
          onChange={setTyped}
          error={error?.fields.note}
        />
      </Sheet>
    </>
  );
}
