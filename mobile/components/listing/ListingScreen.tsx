import { formatMoney } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { ListingEdits } from '@/components/edits/ListingEdits';
import { StatePill, UnsentPill } from '@/components/inventory/StatePill';
import { DetailScreen, Notice, PendingScreen, Pill, Section, StaleNotice } from '@/components/ui';
import { useListing } from '@/hooks/useListing';
import { useUnsentEdits } from '@/hooks/useUnsentEdits';
import { t } from '@/i18n';
import { eventTime } from '@/utils/listingText';
import { BarcodeSummary } from './BarcodeSummary';
import { DeleteListing, PauseAndEdit } from './ListingActions';
import { PriceFacts, TicketFacts } from './ListingFacts';
import { OffersSection } from './OffersSection';
import { PriceHistory } from './PriceHistory';
import { RuleAssignment } from './RuleAssignment';

export function ListingScreen({ id }: { id: string }): ReactElement {
  const query = useListing(id);
  const { edits } = useUnsentEdits(id);
  const { data: listing, detail, onServer } = query;
  if (!listing) return <PendingScreen title={t('stock.detail.kind')} query={query} />;

  const deleted = listing.state === 'deleted';
  return (
    <DetailScreen
      kind={t('stock.detail.kind')}
      title={listing.event.name}
      subtitle={eventTime(listing.event)}
      pills={
        <>
          <StatePill state={listing.state} />
          <Pill label={t('stock.detail.each', { price: formatMoney(listing.price) })} />
          {listing.unsent && <UnsentPill status={listing.unsent} />}
        </>
      }
      footer={!deleted && <PauseAndEdit listing={listing} />}
    >
      {deleted && <Notice tone="neutral" message={t('stock.detail.gone')} />}
      {edits.length > 0 && (
        <Section icon="cloud-upload-outline" tone="warning" title={t('edits.title')}>
          <ListingEdits edits={edits} />
        </Section>
      )}
      <StaleNotice query={query} />
      {detail && <OffersSection listing={detail} />}
      <TicketFacts listing={listing} freeSeats={detail?.freeSeats} />
      <Section icon="cash-outline" title={t('stock.form.prices')}>
        <PriceFacts listing={listing} />
        <RuleAssignment listing={listing} />
      </Section>
      {detail && <PriceHistory changes={detail.priceChanges} />}
      {!deleted && <BarcodeSummary listing={listing} onServer={onServer} />}
      <DeleteListing listing={listing} />
    </DetailScreen>
  );
}
