import type { MarketplaceCard } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { t } from '@/i18n';
import type { ListingChange } from '@/services/editQueue';
import type { ShownListing } from '@/services/editQueue/overlay';
import { resolverOf } from '@/utils/fieldProblems';
import { showRefusal } from '@/utils/forms';
import { changedFields, readListingForm, valuesOf, type ListingValues } from '@/utils/listingForm';
import { useListingChange } from '../useListingChange';
import { useRead } from '../useRead';

interface ListingFormState {
  form: UseFormReturn<ListingValues>;
  connected: MarketplaceCard[] | undefined;
  save: () => void;
  saving: boolean;
}

/** Adds a listing, or edits `listing`. `onSaved` runs once the change is sent or safely queued. */
export function useListingForm(listing: ShownListing | undefined, onSaved: (id: string) => void): ListingFormState {
  // The edit is measured against the copy that the form opened on, whatever arrives while it is being typed.
  const [opened] = useState(listing);
  const [id] = useState(() => listing?.id ?? randomUUID());
  const connected = useRead('listMarketplaces', {}).data?.items.filter((card) => card.status !== 'disconnected');
  const defaultTargets = connected?.map((card) => card.marketplace) ?? [];
  const { mutate, isPending } = useListingChange();

  const form = useForm<ListingValues>({
    defaultValues: valuesOf(opened),
    resolver: resolverOf((values) => readListingForm(values, defaultTargets).problems),
  });

  // One field can mend another's error, as a higher price does the floor's.
  useEffect(() => {
    let checked = '';
    const recheck: Parameters<typeof form.subscribe>[0]['callback'] = ({ values, isSubmitted }) => {
      const typed = JSON.stringify(values);
      if (isSubmitted && typed !== checked) void form.trigger();
      checked = typed;
    };
    return form.subscribe({ formState: { values: true }, callback: recheck });
  }, [form]);

  const submit = (values: ListingValues): void => {
    const { fields } = readListingForm(values, defaultTargets);
    const { event } = values;
    if (!fields || !event) return;

    let change: ListingChange = { kind: 'create', fields, event };
    if (opened) {
      const changed = changedFields(opened, fields);
      if (Object.keys(changed).length === 0) return onSaved(id);
      change = { kind: 'edit', version: opened.version, fields: changed, event: changed.eventId ? event : undefined };
    }
    mutate(
      { listing: { ...fields, event, id }, change, done: t(opened ? 'stock.form.saved' : 'stock.form.added') },
      { onSuccess: () => onSaved(id), onError: (failure) => showRefusal(form, failure) },
    );
  };

  return { form, connected, save: () => void form.handleSubmit(submit)(), saving: isPending };
}
