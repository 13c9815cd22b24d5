import { t } from '@/i18n';

export function seatLabel(seat: number | null): string {
  return seat === null ? t('barcodes.ticket') : t('barcodes.seat', { seat });
}

/** A code too short to show any part of has no ending. */
export function endingOf({ codeEnding }: { codeEnding: string }): string {
  return codeEnding ? t('barcodes.ending', { ending: codeEnding }) : t('barcodes.hidden');
}
