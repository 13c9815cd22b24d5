import type { ConnectionStatus, MarketplaceCard } from '@ticket-inventory/core';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tones';
import { formatLocalTime } from '@/utils/localTime';

export const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'brand',
  error: 'danger',
  disconnected: 'neutral',
};

export function lastSyncText({ lastSyncAt }: MarketplaceCard): string {
  return lastSyncAt ? t('marketplaces.lastSync', { when: formatLocalTime(lastSyncAt) }) : t('marketplaces.neverSynced');
}
