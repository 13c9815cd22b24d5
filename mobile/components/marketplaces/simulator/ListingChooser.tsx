import type { Listing, Marketplace } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { Loaded, Notice, OptionRow, TextField } from '@/components/ui';
import { SEARCH_DELAY_MS } from '@/hooks/inventory/useEventSearch';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';
import { listingPlace } from '@/utils/listingText';

const SHOWN = 8;

interface ListingChooserProps {
  marketplace: Marketplace;
  chosen: Listing | undefined;
  onChoose: (listing: Listing) => void;
}

/** The first few listings that are meant for this marketplace, with a search once there are more. */
export function ListingChooser({ marketplace, chosen, onChoose }: ListingChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search.trim(), SEARCH_DELAY_MS);
  const listings = useRead('listListings', { query: { q } }, { keepPrevious: true });
  return (
    <Loaded query={listings}>
      {({ items }) => {
        const offered = items.filter(({ targets }) => targets.includes(marketplace)).slice(0, SHOWN);
        return (
          <>
            {(items.length > SHOWN || search !== '' || q !== '') && (
              <TextField
                label={t('marketplaces.simulator.findListing')}
                icon="search"
                value={search}
                onChange={setSearch}
              />
            )}
            {offered.length === 0 && <Notice tone="neutral" message={t('marketplaces.simulator.noListings')} />}
            {offered.map((listing) => (
              <OptionRow
                key={listing.id}
                title={listing.event.name}
                hint={t('marketplaces.simulator.listingHint', {
                  place: listingPlace(listing),
                  count: listing.quantityAvailable,
                })}
                selected={listing.id === chosen?.id}
                onPress={() => onChoose(listing)}
              />
            ))}
          </>
        );
      }}
    </Loaded>
  );
}
