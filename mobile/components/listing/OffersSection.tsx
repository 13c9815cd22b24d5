import { formatMoney, marketplaceLabel, type ListingDetail, type OfferState } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FailureNotice, Notice, Pill, Row, Section, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import type { Tone } from '@/theme/tones';

const OFFER_TONES: Record<OfferState, Tone> = { pending: 'info', live: 'brand', delisted: 'neutral', error: 'danger' };

/** How the listing stands on each marketplace. */
export function OffersSection({ listing }: { listing: ListingDetail }): ReactElement {
  const online = useOnline();
  const retry = useWrite('retryListing');
  const sendAgain = (): void =>
    retry.mutate({ params: { id: listing.id } }, { onSuccess: () => toast.success(t('stock.detail.retrying')) });

  return (
    <Section icon="storefront-outline" title={t('stock.field.targets')}>
      {listing.marketplaces.map(
        ({ id, marketplace, simulated, state, pushedPrice, pushedQuantity, error, warning }) => {
          const name = marketplaceLabel(marketplace, simulated);
          const offering = pushedPrice !== null && pushedQuantity > 0 && state !== 'delisted';
          const problem = error ?? warning;
          return (
            <View key={id} role="group" aria-label={name} className="gap-2">
              <Row
                title={name}
                hint={
                  offering
                    ? t('stock.detail.offering', { quantity: pushedQuantity, price: formatMoney(pushedPrice) })
                    : undefined
                }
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
            </View>
          );
        },
      )}
      {listing.marketplaces.length === 0 && <Text colour="muted">{t('stock.detail.noOffers')}</Text>}
      <FailureNotice error={retry.error} />
    </Section>
  );
}
