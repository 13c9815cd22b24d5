import { seatsOf, type Barcode, type Listing } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header, PagedList, Pill, Row, Screen, Text } from '@/components/ui';
import { useBarcodes } from '@/hooks/barcodes/useBarcodes';
import { useCodeIntake } from '@/hooks/barcodes/useCodeIntake';
import { useQueuedBarcodes } from '@/hooks/useQueuedBarcodes';
import { t } from '@/i18n';
import { endingOf, seatLabel } from '@/utils/barcodeText';
import { listingPlace } from '@/utils/listingText';
import { seatRows, targetSeat } from '@/utils/seatRows';
import { CodeEntry } from './CodeEntry';
import { ManageButton, ManageSheet } from './ManageCode';
import { UnfilledSeat } from './UnfilledSeat';

/** A listing's codes, seat by seat. Codes can be added with no signal, even to a listing that has not been sent. */
export function ListingBarcodes({ listing, onServer }: { listing: Listing; onServer: boolean }): ReactElement {
  const { id: listingId, seatFrom, seatTo } = listing;
  const { data, error, refetch } = useBarcodes(listingId, onServer);
  const { waiting } = useQueuedBarcodes(listingId);
  const [chosenSeat, aimAt] = useState<number | null>(null);
  const [managed, setManaged] = useState<Barcode | null>(null);

  const seats = seatFrom === null || seatTo === null ? [] : seatsOf([[seatFrom, seatTo]]);
  const rows = seatRows(seats, data?.items ?? [], waiting);
  const loading = onServer && !data && !error;
  const target = loading ? null : targetSeat(rows, chosenSeat);
  const intake = useCodeIntake({ listingId, seat: target });
  const count = rows.filter((row) => row.barcode ?? row.waiting).length;

  return (
    <Screen>
      <Header back title={t('barcodes.title')} subtitle={`${listingPlace(listing)}\n${listing.event.name}`} />
      <View className="gap-3 px-4 pt-4">
        <CodeEntry seat={target} intake={intake} />
        {!loading && (
          <Text variant="smallStrong" colour="muted">
            {t('barcodes.progress', { count, total: listing.quantityTotal })}
          </Text>
        )}
      </View>
      <PagedList
        query={{ data: loading ? undefined : rows, error, refetch }}
        empty={{ icon: 'barcode-outline', title: t('barcodes.empty.title'), message: t('barcodes.empty.message') }}
        renderItem={({ barcode, ...row }) =>
          barcode ? (
            <FilledSeat barcode={barcode} onManage={() => setManaged(barcode)} />
          ) : (
            <UnfilledSeat listingId={listingId} row={row} target={target} onAim={aimAt} />
          )
        }
      />
      {managed && <ManageSheet key={managed.id} barcode={managed} onClosed={() => setManaged(null)} />}
    </Screen>
  );
}

function FilledSeat({ barcode, onManage }: { barcode: Barcode; onManage: () => void }): ReactElement {
  const trailing = (
    <View className="flex-row items-center">
      <View>{barcode.status === 'delivered' && <Pill tone="info" label={t('barcodes.delivered')} />}</View>
      <ManageButton barcode={barcode} onPress={onManage} />
    </View>
  );
  return (
    <View className="rounded-2xl border border-line bg-card py-1 pl-3.5 pr-1">
      <Row title={seatLabel(barcode.seat)} hint={endingOf(barcode)} trailing={trailing} />
    </View>
  );
}
