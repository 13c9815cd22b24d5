import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, LinkRow, Row, RowGroup, Text, TextField } from '@/components/ui';
import { useEventSearch } from '@/hooks/inventory/useEventSearch';
import { t } from '@/i18n';
import type { ChosenEvent } from '@/services/editQueue';
import { eventTime } from '@/utils/listingText';

const SHOWN = 3;

interface EventSearchProps {
  search: string;
  onSearch: (text: string) => void;
  onChoose: (event: ChosenEvent) => void;
  error?: string;
}

export function EventSearch({ search, onSearch, onChoose, error }: EventSearchProps): ReactElement {
  const { events, loading } = useEventSearch(search);
  const nothingFound = !loading && events.length === 0 && search.trim() !== '';
  return (
    <View className="gap-2">
      <TextField
        label={t('stock.event.search')}
        placeholder={t('stock.event.searchHint')}
        icon="search"
        maxLength={200}
        autoCorrect={false}
        value={search}
        onChange={onSearch}
        error={error}
      />
      {events.length > 0 && (
        <RowGroup>
          {events.slice(0, SHOWN).map((event) => (
            <LinkRow key={event.id} title={event.name} hint={whenAndWhere(event)} onPress={() => onChoose(event)} />
          ))}
        </RowGroup>
      )}
      {(nothingFound || events.length > SHOWN) && (
        <Text variant="small" colour="muted">
          {t(nothingFound ? 'stock.event.none' : 'stock.event.more')}
        </Text>
      )}
    </View>
  );
}

export function ChosenEventRow({ event, onClear }: { event: ChosenEvent; onClear: () => void }): ReactElement {
  const change = { label: t('stock.event.change'), accessibilityLabel: t('stock.event.changeEvent') };
  return (
    <Row
      title={event.name}
      hint={whenAndWhere(event)}
      trailing={<Button compact variant="soft" {...change} onPress={onClear} />}
    />
  );
}

function whenAndWhere(event: ChosenEvent): string {
  return `${eventTime(event)}\n${event.venue}`;
}
