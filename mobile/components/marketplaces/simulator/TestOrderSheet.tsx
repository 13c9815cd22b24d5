import type { Listing } from '@ticket-inventory/core';
import { addHours } from 'date-fns/addHours';
import { useState, type ReactElement } from 'react';
import { ChoiceField, Sheet, WholeNumberField } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';
import { besidesFields } from '@/utils/forms';
import { ListingChooser } from './ListingChooser';
import { closeAndSay, type ToolProps } from './toolProps';

const DUE_IN_HOURS = [1, 12, 72];

export function TestOrderSheet({ marketplace, visible, onClose }: ToolProps): ReactElement {
  const [listing, setListing] = useState<Listing>();
  const [quantity, setQuantity] = useState('2');
  const [hours, setHours] = useState(12);
  const order = useWrite('simulateOrder');

  const send = (): void => {
    if (!listing) return;
    const deadlineAt = addHours(serverNow(), hours).toISOString();
    order.mutate(
      { params: { marketplace }, body: { listingId: listing.id, quantity: Number(quantity), deadlineAt } },
      closeAndSay(onClose, 'marketplaces.simulator.order.sent'),
    );
  };

  return (
    <Sheet
      visible={visible}
      title={t('marketplaces.simulator.order.action')}
      submit={{
        label: t('marketplaces.simulator.order.submit'),
        disabled: !listing,
        busy: order.isPending,
        onPress: send,
      }}
      error={besidesFields(order.error, 'quantity')}
      onClose={onClose}
    >
      <WholeNumberField
        label={t('marketplaces.simulator.order.quantity')}
        value={quantity}
        onChange={setQuantity}
        error={order.error?.fields.quantity}
      />
      <ChoiceField
        label={t('marketplaces.simulator.order.due')}
        options={DUE_IN_HOURS.map((count) => ({
          value: count,
          label: t('marketplaces.simulator.order.hours', { count }),
        }))}
        value={hours}
        onChange={setHours}
      />
      <ListingChooser marketplace={marketplace} chosen={listing} onChoose={setListing} />
    </Sheet>
  );
}
