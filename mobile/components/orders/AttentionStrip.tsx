import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useAttention } from '@/hooks/orders/useAttention';
import { chooseQueueTab } from '@/hooks/orders/useQueueView';
import { t } from '@/i18n';
import { countText } from '@/utils/openOrders';

const CAUSES = ['overdue', 'dueSoon', 'refused'] as const;

/** Keeps the orders that could cost a penalty in sight, whichever tab is open. */
export function AttentionStrip(): ReactElement | null {
  const { counts } = useAttention();
  const summary = CAUSES.filter((cause) => counts[cause] > 0)
    .map((cause) => t(`orders.attention.${cause}`, { count: countText(counts[cause]) }))
    .join(' · ');
  if (!summary) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('orders.attention.show', { summary })}
      onPress={openThem}
      className="mx-4 mt-3 min-h-11 flex-row items-center gap-2 rounded-2xl bg-danger-solid px-3.5 py-2 active:opacity-80"
    >
      <Icon name="alarm" colour="on-solid" />
      <Text variant="smallStrong" colour="on-solid" className="flex-1">
        {summary}
      </Text>
      <Icon name="chevron-forward" size={18} colour="on-solid" />
    </Pressable>
  );
}

function openThem(): void {
  chooseQueueTab('attention');
  router.navigate('/orders');
}
