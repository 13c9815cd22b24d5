import { formatMoney, REJECT_REASONS, type Order, type RejectReason } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckingNotice } from '@/components/orders/ActionFeedback';
import { marketplaceOf } from '@/components/orders/orderText';
import { Notice, OptionRow, Sheet } from '@/components/ui';
import { useOrderAction } from '@/hooks/orders/useOrderAction';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { toast } from '@/services/toast';

export function RejectSheet({ order, onClosed }: { order: Order; onClosed: () => void }): ReactElement {
  const [visible, setVisible] = useState(true);
  const [chosen, setChosen] = useState<RejectReason>();
  const [tried, setTried] = useState(false);
  const rejecting = useOrderAction('rejectOrder', order.id);
  const online = useOnline();
  const reason = chosen ?? (order.oversold ? 'tickets_unavailable' : undefined);

  const reject = async (): Promise<void> => {
    setTried(true);
    if (!reason) return;
    const input = { params: { id: order.id }, body: { reason } };
    if (!(await rejecting.run(input, ({ state }) => state === 'rejected'))) return;
    setVisible(false);
    toast.success(t('orders.reject.done'));
  };

  const warnings = [
    t('orders.reject.penalty', { marketplace: marketplaceOf(order), payout: formatMoney(order.payoutExpected) }),
    (order.claim ?? order.delivery) && t('orders.reject.heldBack'),
  ];
  return (
    <Sheet
      visible={visible}
      title={t('orders.reject.title')}
      submit={{
        label: t('orders.reject.submit'),
        variant: 'danger',
        busy: rejecting.busy,
        disabled: !online,
        onPress: reject,
      }}
      error={tried && !reason ? new Error(t('orders.reject.choose')) : rejecting.failure}
      onClose={() => setVisible(false)}
      onClosed={onClosed}
    >
      {rejecting.checking && <CheckingNotice />}
      <Notice tone="warning" message={warnings.filter(Boolean).join(' ')} />
      <View role="radiogroup" aria-label={t('orders.reject.reason')} className="gap-2">
        {REJECT_REASONS.map((each) => (
          <OptionRow
            key={each}
            title={t(`orders.reject.reasons.${each}`)}
            selected={each === reason}
            onPress={() => setChosen(each)}
          />
        ))}
      </View>
    </Sheet>
  );
}
