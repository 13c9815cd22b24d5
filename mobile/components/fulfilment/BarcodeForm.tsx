import { barcodeObstacle, formatSeats, type Barcode, type Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CodeEntry } from '@/components/barcodes/CodeEntry';
import { ManageButton, ManageSheet } from '@/components/barcodes/ManageCode';
import { UnfilledSeat } from '@/components/barcodes/UnfilledSeat';
import { Button, NotLoaded, OptionRow, ScrollBody, Text } from '@/components/ui';
import { useBarcodes } from '@/hooks/barcodes/useBarcodes';
import { useBarcodeSelection, type BarcodeSelection } from '@/hooks/fulfilment/useBarcodeSelection';
import { useDelivery } from '@/hooks/fulfilment/useDelivery';
import type { Work } from '@/hooks/fulfilment/useDraft';
import { t } from '@/i18n';
import { endingOf, seatLabel } from '@/utils/barcodeText';
import type { FormProps } from './FulfilScreen';
import { OtherCodes } from './OtherCodes';
import { WorkBody } from './WorkBody';

// A general-admission listing may hold thousands of codes, any of which would do.
const SPARE_ROWS = 20;

export function BarcodeForm({ work }: FormProps): ReactElement {
  const query = useBarcodes(work.order.listingId);
  if (query.data) return <Selecting work={work} codes={query.data.items} />;
  return (
    <ScrollBody>
      <NotLoaded query={query} />
    </ScrollBody>
  );
}

function Selecting({ work, codes }: { work: Work; codes: Barcode[] }): ReactElement {
  const { order, draft } = work;
  const selection = useBarcodeSelection(work, codes);
  const { rows, selectedIds, problem, target } = selection;
  const delivery = useDelivery('fulfilOrder', order.id);
  const [managed, setManaged] = useState<Barcode | null>(null);
  const [limit, setLimit] = useState(order.quantity + SPARE_ROWS);
  const shown = rows.filter(({ id }, index) => index < limit || selectedIds.includes(id));
  const body = { method: 'barcode' as const, barcodeIds: selectedIds, revision: draft.seen.revision };

  return (
    <WorkBody
      work={work}
      action={delivery}
      problem={delivery.tried ? problem : null}
      onSubmit={() => void delivery.submit(problem ? null : { params: { id: order.id }, body })}
    >
      <CodeEntry seat={target} intake={selection.intake} />
      <View className="gap-2">
        <Tally order={order} selection={selection} />
        {shown.map(({ barcode, ...row }) =>
          barcode ? (
            <View key={row.id} className="flex-row items-center">
              <View className="flex-1 rounded-2xl bg-card">
                <OptionRow
                  multiple
                  title={seatLabel(barcode.seat)}
                  hint={barcodeObstacle(order, barcode) ?? endingOf(barcode)}
                  selected={selectedIds.includes(barcode.id)}
                  disabled={barcodeObstacle(order, barcode) !== null}
                  onPress={() => selection.toggle(barcode.id)}
                />
              </View>
              <ManageButton barcode={barcode} onPress={() => setManaged(barcode)} />
            </View>
          ) : (
            <View key={row.id} className={rows.some((other) => other.barcode) ? 'pr-11' : ''}>
              <UnfilledSeat listingId={order.listingId} row={row} target={target} onAim={selection.aimAt} />
            </View>
          ),
        )}
        {shown.length < rows.length && (
          <Button compact variant="plain" label={t('fulfil.barcodes.more')} onPress={() => setLimit(limit * 2)} />
        )}
      </View>
      <OtherCodes order={order} codes={selection.others} />
      {managed && <ManageSheet key={managed.id} barcode={managed} onClosed={() => setManaged(null)} />}
    </WorkBody>
  );
}

function Tally({ order: { quantity }, selection }: { order: Order; selection: BarcodeSelection }): ReactElement {
  const { selectedIds, suggested, select } = selection;
  const suggestedIds = suggested.map(({ id }) => id);
  const seats = suggested.flatMap(({ seat }) => seat ?? []);
  const selectAll =
    seats.length > 0
      ? t('fulfil.barcodes.selectSeats', { count: seats.length, seats: formatSeats(seats) })
      : t('fulfil.barcodes.selectFirst', { quantity: suggested.length });
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2">
      <Text aria-live="polite" variant="heading" colour={selectedIds.length === quantity ? 'brand' : 'ink'}>
        {t('fulfil.barcodes.count', { selected: selectedIds.length, quantity })}
      </Text>
      {selectedIds.length < suggestedIds.length ? (
        <Button compact variant="soft" icon="checkmark-done" label={selectAll} onPress={() => select(suggestedIds)} />
      ) : (
        selectedIds.length > 0 && (
          <Button compact variant="plain" label={t('fulfil.barcodes.clear')} onPress={() => select([])} />
        )
      )}
    </View>
  );
}
