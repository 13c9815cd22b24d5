import {
  formatMoney,
  marketplaceLabel,
  type ListingDetail,
  type MarketplaceListing,
  type OfferState,
} from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FailureNotice, Notice, Pill, Row, Section, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import type { Tone } from '@/theme/tones';

const OFFER_TONES: Record<OfferState, Tone> = { pending: 'info', live: 'brand', delisted: 'neutral', error: 'danger' };

/** How the listing stands on each marketplace, those with a problem first. */
export function OffersSection({ listing }: { listing: ListingDetail }): ReactElement {
  const failing = listing.marketplaces.filter(({ error, warning }) => error ?? warning);
  const offers = [...new Set([...failing, ...listing.marketplaces])];
  return (
    <Section icon="storefront-outline" title={t('stock.field.targets')}>
      {offers.map((offer) => (
        <Offer key={offer.id} offer={offer} />
      ))}
      {offers.length === 0 && <Text colour="muted">{t('stock.detail.noOffers')}</Text>}
    </Section>
  );
}

function Offer({ offer }: { offer: MarketplaceListing }): ReactElement {
  const { listingId, marketplace, simulated, state, pushedPrice, pushedQuantity: quantity, error, warning } = offer;
  const online = useOnline();
  const retry = useWrite('retryListing');
  const name = marketplaceLabel(marketplace, simulated);
  const offering = pushedPrice !== null && quantity > 0 && state !== 'delisted';
  const problem = error ?? warning;
  const sendAgain = (): void =>
    retry.mutate({ params: { id: listingId } }, { onSuccess: () => toast.success(t('stock.detail.retrying')) });

  return (
    <View role="group" aria-label={name} className="gap-2">
      <Row
        title={name}
        hint={offering ? t('stock.detail.offering', { quantity, price: formatMoney(pushedPrice) }) : undefined}
        trailing={<Pill label={t(`stock.offer.${state}`)} tone={OFFER_TONES[state]} />}
      />
      {problem !== null && (
        <Notice tone="danger" title={(error && warning) ?? undefined} message={problem}>
          <Button
            compact
            variant="neutral"
            icon="refresh"
            label={t('stock.detail.retry')}
            accessibilityLabel={t('stock.detail.retryOn', { name })}
            disabled={!online}
            busy={retry.isPending}
            onPress={sendAgain}
          />
        </Notice>
      )}
      <FailureNotice error={retry.error} />
    </View>
  );
}
