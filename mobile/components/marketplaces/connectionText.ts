import type { ConnectionStatus, MarketplaceCard } from '@ticket-inventory/core';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tones';
import { formatMoment } from '@/utils/days';

export const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'brand',
  error: 'danger',
  disconnected: 'neutral',
};

export function lastSyncText({ lastSyncAt }: MarketplaceCard): string {
  return lastSyncAt ? t('marketplaces.lastSync', { when: formatMoment(lastSyncAt) }) : t('marketplaces.neverSynced');
}
