import { REJECT_REASONS, type HistoryEntry } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { phoneTime } from '@/components/orders/orderText';
import { Section, Text } from '@/components/ui';
import type { ShownOrder } from '@/hooks/orders/useOrder';
import { t } from '@/i18n';

const SETBACKS: readonly HistoryEntry['action'][] = ['refused', 'decision_failed', 'cancelled'];

/** Who did what, newest first. */
export function History({ order: { history } }: { order: ShownOrder }): ReactElement | null {
  if (!history) return null;
  return (
    <Section icon="git-commit-outline" title={t('orders.detail.history')}>
      <View role="list">
        {history.map((entry, index) => <Step key={index} entry={entry} first={index === 0} />).reverse()}
      </View>
    </Section>
  );
}

function Step({ entry: { action, by, at, detail }, first }: { entry: HistoryEntry; first: boolean }): ReactElement {
  const reason = action === 'rejected' && REJECT_REASONS.find((known) => known === detail);
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="w-8 items-center pt-1.5">
        <View className={`h-2.5 w-2.5 rounded-full ${SETBACKS.includes(action) ? 'bg-danger' : 'bg-accent'}`} />
        {!first && <View className="mt-1.5 w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 ${first ? '' : 'pb-4'}`}>
        <Text variant="smallStrong">{t(`orders.history.${action}`, { by })}</Text>
        {!!detail && (
          <Text variant="small" selectable>
            {reason ? t(`orders.reject.reasons.${reason}`) : detail}
          </Text>
        )}
        <Text variant="caption" colour="muted">
          {phoneTime(at)}
        </Text>
      </View>
    </View>
  );
}
