import type { Listing } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Pill, Section, Text } from '@/components/ui';
import { useQueuedBarcodes } from '@/hooks/useQueuedBarcodes';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';

const SHOWN = 6;

export function BarcodeSummary({ listing, onServer }: { listing: Listing; onServer: boolean }): ReactElement {
  const { id: listingId, quantityTotal: total } = listing;
  const { data, error } = useRead('listBarcodes', { query: { listingId } }, { enabled: onServer });
  const { waiting } = useQueuedBarcodes(listingId);
  const codes = data?.items.filter((code) => code.status !== 'retired') ?? [];
  const known = data !== undefined || !onServer;
  const open = (): void => router.push(`/listing/${listingId}/barcodes`);

  return (
    <Section
      icon="barcode-outline"
      title={t('stock.detail.barcodes')}
      action={<Button compact variant="soft" icon="scan" label={t('stock.detail.scan')} onPress={open} />}
    >
      <Text colour="muted">
        {known
          ? t('stock.detail.barcodeCount', { attached: codes.length, total })
          : (error?.message ?? t('common.loading'))}
      </Text>
      {codes.length + waiting.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {codes.slice(0, SHOWN).map(({ id, seat, codeEnding: ending }) => (
            <Pill key={id} label={seat === null ? `…${ending}` : t('stock.detail.barcodeOnSeat', { seat, ending })} />
          ))}
          {codes.length > SHOWN && <Pill label={t('stock.detail.barcodesMore', { count: codes.length - SHOWN })} />}
          {waiting.length > 0 && (
            <Pill tone="warning" label={t('stock.detail.barcodesWaiting', { count: waiting.length })} />
          )}
        </View>
      )}
    </Section>
  );
}
