import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton, Pill, Row } from '@/components/ui';
import { useQueuedBarcodes, type WaitingBarcode } from '@/hooks/useQueuedBarcodes';
import { t } from '@/i18n';
import { endingOf, seatLabel } from '@/utils/barcodeText';
import type { SeatRow } from '@/utils/seatRows';

interface UnfilledSeatProps {
  listingId: string;
  row: SeatRow;
  target: number | null;
  onAim: (seat: number) => void;
}

/** A ticket whose code the server does not have. Tapping an empty one makes it the next to be filled. */
export function UnfilledSeat({
  listingId,
  row: { seat, waiting },
  target,
  onAim,
}: UnfilledSeatProps): ReactElement | null {
  if (waiting) return <WaitingSeat listingId={listingId} waiting={waiting} />;
  if (seat === null) return null;
  const next = seat === target;
  return (
    <Pressable
      role="button"
      aria-label={t('barcodes.addFor', { seat })}
      onPress={() => onAim(seat)}
      className={`rounded-2xl border border-dashed px-3.5 py-1 active:opacity-70 ${next ? 'border-accent' : 'border-control'}`}
    >
      <Row
        title={seatLabel(seat)}
        hint={t('barcodes.missing')}
        trailing={next && <Pill tone="brand" label={t('barcodes.next')} />}
      />
    </Pressable>
  );
}

function WaitingSeat({ listingId, waiting }: { listingId: string; waiting: WaitingBarcode }): ReactElement {
  const { discard } = useQueuedBarcodes(listingId);
  const seat = seatLabel(waiting.seat);
  const label = t('barcodes.waiting.discard', { seat: seat.toLowerCase() });
  return (
    <View className="rounded-2xl border border-line bg-warning-soft py-1 pl-3.5 pr-1">
      <Row
        title={seat}
        tone={waiting.refusal ? 'danger' : undefined}
        hint={`${endingOf(waiting)} · ${waiting.refusal ?? t('barcodes.waiting.unsent')}`}
        trailing={<IconButton icon="trash-outline" label={label} onPress={() => void discard(waiting.key)} />}
      />
    </View>
  );
}
