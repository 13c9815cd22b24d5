import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChosenEventRow, EventSearch } from '@/components/inventory/EventSearch';
import { Button, Notice, Section } from '@/components/ui';
import { t } from '@/i18n';
import type { ChosenEvent } from '@/services/editQueue';
import type { ListingValues } from '@/utils/listingForm';
import { NewEventSheet } from './NewEventSheet';

export function EventSection({ control }: { control: Control<ListingValues> }): ReactElement {
  const event = useController({ control, name: 'event' }).field;
  const { field: eventId, fieldState } = useController({ control, name: 'eventId' });
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const error = fieldState.error?.message;

  const choose = (chosen: ChosenEvent | null): void => {
    event.onChange(chosen);
    eventId.onChange(chosen?.id ?? '');
    setCreating(false);
  };

  return (
    <Section
      icon="calendar-outline"
      title={t('stock.field.eventId')}
      action={
        !event.value && (
          <Button compact variant="soft" icon="add" label={t('stock.event.create')} onPress={() => setCreating(true)} />
        )
      }
    >
      {event.value ? (
        <ChosenEventRow event={event.value} onClear={() => choose(null)} />
      ) : (
        <EventSearch search={search} onSearch={setSearch} onChoose={choose} error={error} />
      )}
      {event.value && error !== undefined && <Notice tone="danger" message={error} />}
      <NewEventSheet visible={creating} suggestedName={search} onDone={choose} onClose={() => setCreating(false)} />
    </Section>
  );
}
