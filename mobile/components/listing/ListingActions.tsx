import type { Listing } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FailureNotice, goBack, Sheet } from '@/components/ui';
import { useListingChange } from '@/hooks/useListingChange';
import { t } from '@/i18n';

export function PauseAndEdit({ listing }: { listing: Listing }): ReactElement {
  const { mutate, isPending, error } = useListingChange();
  const { id, version, paused } = listing;
  const toggle = (): void =>
    mutate({
      listing,
      change: { kind: 'edit', version, fields: { paused: !paused } },
      done: t(paused ? 'stock.detail.resumed' : 'stock.detail.paused'),
    });

  return (
    <>
      <FailureNotice error={error} />
      <View className="flex-row gap-3">
        <Button
          variant="soft"
          className="flex-1"
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'stock.detail.resume' : 'stock.detail.pause')}
          busy={isPending}
          onPress={toggle}
        />
        <Button
          className="flex-1"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.push(`/listing/${id}/edit`)}
        />
      </View>
    </>
  );
}

export function DeleteListing({ listing }: { listing: Listing }): ReactElement {
  const { mutate, isPending, error, reset, data } = useListingChange();
  const [asking, setAsking] = useState(false);
  const ask = (): void => {
    reset();
    setAsking(true);
  };
  const confirm = (): void => {
    const change = { kind: 'delete', version: listing.version } as const;
    mutate({ listing, change, done: t('stock.detail.deleted') }, { onSuccess: () => setAsking(false) });
  };

  return (
    <>
      {listing.state !== 'deleted' && (
        <Button variant="dangerSoft" icon="trash-outline" label={t('stock.detail.delete')} onPress={ask} />
      )}
      <Sheet
        visible={asking}
        title={t('stock.detail.deleteTitle')}
        message={t('stock.detail.deleteMessage')}
        submit={{ label: t('common.delete'), variant: 'danger', busy: isPending, onPress: confirm }}
        error={error}
        onClose={() => setAsking(false)}
        onClosed={() => data && data.status !== 'conflict' && goBack()}
      />
    </>
  );
}
