import type { Listing } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { MoneyField, Sheet } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { besidesFields } from '@/utils/forms';
import { ListingChooser } from './ListingChooser';
import { closeAndSay, type ToolProps } from './toolProps';

export function ComparableSheet({ marketplace, visible, onClose }: ToolProps): ReactElement {
  const [listing, setListing] = useState<Listing>();
  const [price, setPrice] = useState('');
  const report = useWrite('simulateComparable');

  const send = (): void => {
    if (!listing) return;
    const { eventId, section, priceLevel } = listing;
    report.mutate(
      { params: { marketplace }, body: { eventId, section, priceLevel, price: price || null } },
      closeAndSay(onClose, 'marketplaces.simulator.comparable.sent'),
    );
  };

  return (
    <Sheet
      visible={visible}
      title={t('marketplaces.simulator.comparable.action')}
      submit={{
        label: t('marketplaces.simulator.comparable.submit'),
        disabled: !listing,
        busy: report.isPending,
        onPress: send,
      }}
      error={besidesFields(report.error, 'price')}
      onClose={onClose}
    >
      <MoneyField
        label={t('marketplaces.simulator.comparable.price')}
        hint={t('marketplaces.simulator.comparable.priceHint')}
        value={price}
        onChange={setPrice}
        error={report.error?.fields.price}
      />
      <ListingChooser marketplace={marketplace} chosen={listing} onChoose={setListing} />
    </Sheet>
  );
}
