import { LISTING_STATES, type ListingState } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { UnsentSummary } from '@/components/edits/UnsentSummary';
import { AttentionStrip } from '@/components/orders/AttentionStrip';
import { Button, FilterPills, Header, IconButton, Notice, PagedList, Screen, SearchBox } from '@/components/ui';
import { SEARCH_DELAY_MS } from '@/hooks/inventory/useEventSearch';
import { useInventory } from '@/hooks/inventory/useInventory';
import { useRead } from '@/hooks/useRead';
import { useUnsentEdits } from '@/hooks/useUnsentEdits';
import { t } from '@/i18n';
import { formatDay } from '@/utils/days';
import { FilterSheet, NO_EVENT_FILTERS, type EventFilters } from './FilterSheet';
import { ListingCard } from './ListingCard';

const STATES = LISTING_STATES.filter((state) => state !== 'deleted');

const addListing = (): void => router.push('/listing/new');

export function InventoryScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search.trim(), SEARCH_DELAY_MS);
  const [state, setState] = useState<ListingState | 'all'>('all');
  const [applied, setApplied] = useState(NO_EVENT_FILTERS);
  const [draft, setDraft] = useState(NO_EVENT_FILTERS);
  const [choosing, setChoosing] = useState(false);

  const filters = {
    q: q || undefined,
    state: state === 'all' ? undefined : state,
    eventId: applied.event?.id,
    from: applied.from || undefined,
    to: applied.to || undefined,
  };
  const inventory = useInventory(filters);
  const { edits } = useUnsentEdits();
  const marketplaces = useRead('listMarketplaces', {}).data?.items ?? [];
  const simulated = marketplaces.filter((card) => card.simulated).map((card) => card.marketplace);
  const narrowedTo = describe(applied);
  const count = inventory.data?.length;

  const clear = (): void => {
    setSearch('');
    setState('all');
    setApplied(NO_EVENT_FILTERS);
  };
  const choose = (): void => {
    setDraft(applied);
    setChoosing(true);
  };
  const apply = (): void => {
    setApplied(draft);
    setChoosing(false);
  };
  const clearAction = { label: t('stock.filters.clear'), onPress: clear };

  return (
    <Screen>
      <Header
        title={t('common.tabs.inventory')}
        subtitle={count ? t(inventory.hasMore ? 'stock.countSoFar' : 'stock.count', { count }) : undefined}
        action={<Button compact variant="header" icon="add-circle" label={t('stock.add')} onPress={addListing} />}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchBox label={t('stock.search')} value={search} onChange={setSearch} />
          </View>
          <IconButton icon="options-outline" variant="header" label={t('stock.filters.open')} onPress={choose} />
        </View>
        <FilterPills
          value={state}
          onChange={setState}
          options={[
            { value: 'all', label: t('stock.filters.all') },
            ...STATES.map((value) => ({ value, label: t(`stock.state.${value}`) })),
          ]}
        />
      </Header>
      <AttentionStrip />
      <PagedList
        query={inventory}
        renderItem={(listing) => <ListingCard listing={listing} simulated={simulated} />}
        header={
          (edits.length > 0 || narrowedTo !== '') && (
            <>
              {edits.length > 0 && <UnsentSummary edits={edits} />}
              {narrowedTo !== '' && (
                <Notice tone="neutral" icon="options-outline" message={narrowedTo}>
                  <Button compact variant="soft" {...clearAction} />
                </Notice>
              )}
            </>
          )
        }
        empty={
          Object.values(filters).some(Boolean)
            ? {
                icon: 'search',
                title: t('stock.noMatch.title'),
                message: t('stock.noMatch.message'),
                action: narrowedTo ? undefined : clearAction,
              }
            : {
                icon: 'ticket-outline',
                title: t('stock.empty.title'),
                message: t('stock.empty.message'),
                action: { label: t('stock.addListing'), icon: 'add', onPress: addListing },
              }
        }
      />
      <FilterSheet
        visible={choosing}
        draft={draft}
        onChange={setDraft}
        onApply={apply}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}

function describe({ event, from, to }: EventFilters): string {
  const since = from && t('stock.filters.since', { day: formatDay(from) });
  const until = to && t('stock.filters.until', { day: formatDay(to) });
  return [event?.name, since, until].filter(Boolean).join(' · ');
}
