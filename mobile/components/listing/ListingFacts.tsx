import { formatMoney, formatSeats, type Listing } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { METHOD_ICONS } from '@/components/orders/orderText';
import { Fact, Section } from '@/components/ui';
import { t } from '@/i18n';
import { listingPlace } from '@/utils/listingText';

export function TicketFacts({ listing, freeSeats = [] }: { listing: Listing; freeSeats?: number[] }): ReactElement {
  const { quantityAvailable: available, quantityTotal: total, priceLevel, notes } = listing;
  const partlySold = freeSeats.length > 0 && available < total;
  return (
    <Section icon="ticket-outline" title={t('stock.form.tickets')}>
      <Fact icon="location-outline" label={listing.event.venue} value={listingPlace(listing)} />
      <Fact
        icon="layers-outline"
        label={t('stock.field.quantityTotal')}
        value={t('stock.available', { available, total })}
        hint={partlySold ? t('stock.detail.freeSeats', { seats: formatSeats(freeSeats) }) : undefined}
      />
      <Fact icon="git-branch-outline" label={t('stock.field.split')} value={t(`stock.split.${listing.split}`)} />
      <Fact
        icon={METHOD_ICONS[listing.ticketType]}
        label={t('stock.field.ticketType')}
        value={t(`stock.ticketType.${listing.ticketType}`)}
      />
      {!!priceLevel && <Fact icon="podium-outline" label={t('stock.field.priceLevel')} value={priceLevel} />}
      {!!notes && <Fact icon="document-text-outline" label={t('stock.field.notes')} value={notes} />}
    </Section>
  );
}

export function PriceFacts({ listing }: { listing: Listing }): ReactElement {
  const ceiling = listing.ceiling === null ? t('stock.detail.noCeiling') : formatMoney(listing.ceiling);
  return (
    <>
      <Fact icon="pricetag-outline" label={t('stock.field.price')} value={formatMoney(listing.price)} />
      <Fact
        icon="swap-vertical"
        label={t('stock.detail.bounds')}
        value={`${formatMoney(listing.floor)} · ${ceiling}`}
      />
      <Fact icon="cart-outline" label={t('stock.field.costEach')} value={formatMoney(listing.costEach)} />
    </>
  );
}
