import { formatMoney, type Marketplace } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { METHOD_ICONS } from '@/components/orders/orderText';
import { Card, CardFooter, CardHeading, CardWell, FactLine, Pill, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { ShownListing } from '@/services/editQueue/overlay';
import { eventTime, listingPlace, marketplaceNames } from '@/utils/listingText';
import { StatePill, UnsentPill } from './StatePill';

interface ListingCardProps {
  listing: ShownListing;
  simulated: readonly Marketplace[];
}

export function ListingCard({ listing, simulated }: ListingCardProps): ReactElement {
  const { id, event, liveOn, failingOn, unsent } = listing;
  // An account's marketplaces are all simulated or all live, so the first list that names any says which.
  const named = (marketplaces: Marketplace[]): string => {
    const names = marketplaceNames(marketplaces);
    return marketplaces.some((one) => simulated.includes(one)) ? t('stock.simulatedNames', { names }) : names;
  };
  const names = named(liveOn);
  const failing = names ? marketplaceNames(failingOn) : named(failingOn);
  return (
    <Card onPress={() => router.push(`/listing/${id}`)}>
      <CardHeading
        icon={METHOD_ICONS[listing.ticketType]}
        title={event.name}
        subtitle={eventTime(event)}
        trailing={<StatePill state={listing.state} />}
      />
      <CardWell>
        <FactLine icon="location-outline" text={listingPlace(listing)} />
        <FactLine icon="storefront-outline" text={names ? t('stock.liveOn', { names }) : t('stock.liveNowhere')} />
      </CardWell>
      {failingOn.length > 0 && (
        <Pill tone="danger" icon="alert-circle" label={t('stock.failingOn', { names: failing })} />
      )}
      {unsent && <UnsentPill status={unsent} />}
      <CardFooter>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading">{formatMoney(listing.price)}</Text>
          <Text variant="caption" colour="muted">
            {t('stock.floorAt', { amount: formatMoney(listing.floor) })}
          </Text>
        </View>
        <Text variant="smallStrong" colour={listing.quantityAvailable > 0 ? 'brand' : 'muted'}>
          {t('stock.available', { available: listing.quantityAvailable, total: listing.quantityTotal })}
        </Text>
      </CardFooter>
    </Card>
  );
}
