import type { ListingState } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui';
import { t } from '@/i18n';
import type { UnsentStatus } from '@/services/editQueue/overlay';
import type { Tone } from '@/theme/tones';

const STATE_TONES: Record<ListingState, Tone> = {
  draft: 'neutral',
  publishing: 'info',
  live: 'brand',
  paused: 'warning',
  sold_out: 'neutral',
  error: 'danger',
  deleted: 'neutral',
};

export function StatePill({ state }: { state: ListingState }): ReactElement {
  return <Pill label={t(`stock.state.${state}`)} tone={STATE_TONES[state]} />;
}

export function UnsentPill({ status }: { status: UnsentStatus }): ReactElement {
  const icon = status === 'review' ? 'alert-circle' : 'cloud-upload-outline';
  return <Pill label={t(`edits.status.${status}`)} tone={status === 'unsent' ? 'warning' : 'danger'} icon={icon} />;
}
