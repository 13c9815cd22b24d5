import type { ReactElement } from 'react';
import { FailureNotice, Notice } from '@/components/ui';
import type { ActionProgress } from '@/hooks/orders/useOrderAction';
import { t } from '@/i18n';

/** Says that a lost answer is being checked, or why an action failed. */
export function ActionFeedback({ action }: { action: ActionProgress }): ReactElement {
  return action.checking ? <CheckingNotice /> : <FailureNotice error={action.failure} />;
}

export function CheckingNotice(): ReactElement {
  return <Notice icon="sync" message={t('orders.actions.checking')} />;
}
