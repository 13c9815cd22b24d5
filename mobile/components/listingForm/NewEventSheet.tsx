import { formatZoned, zoneStampAt } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { ChoiceField, DateField, Sheet, TextField, type FieldProps } from '@/components/ui';
import { t } from '@/i18n';
import type { ChosenEvent } from '@/services/editQueue';
import { possibleStarts, readEventForm, type EventValues } from '@/utils/eventForm';
import { ZoneField } from './ZoneField';

interface NewEventSheetProps {
  visible: boolean;
  /** What was searched for, which stands as the name until another is typed. */
  suggestedName: string;
  onDone: (event: ChosenEvent) => void;
  onClose: () => void;
}

/** The event is only described here. It is sent with the listing, so this works offline too. */
export function NewEventSheet({ visible, suggestedName, onDone, onClose }: NewEventSheetProps): ReactElement {
  const [typed, setTyped] = useState<Partial<EventValues>>({});
  const [tried, setTried] = useState(false);
  const blank = { venue: '', venueCity: '', venueTimeZone: '', startsAt: '', occurrence: '' };
  const values: EventValues = { name: suggestedName, ...blank, ...typed };
  const { event, problems } = readEventForm(values);
  const occurrences = possibleStarts(values).flatMap((at) => {
    const stamp = zoneStampAt(at, values.venueTimeZone);
    return stamp ? [{ value: at.toISOString(), label: formatZoned(at, stamp) }] : [];
  });

  const bind = (name: keyof EventValues): Omit<FieldProps<string>, 'label'> => ({
    value: values[name],
    onChange: (value) => setTyped((before) => ({ ...before, [name]: value })),
    error: tried ? problems[name] : undefined,
  });
  const submit = (): void => (event ? onDone({ ...event, id: randomUUID() }) : setTried(true));

  return (
    <Sheet
      visible={visible}
      title={t('stock.event.create')}
      submit={{ label: t('stock.event.use'), onPress: submit }}
      onClose={onClose}
    >
      <TextField label={t('stock.event.name')} autoCapitalize="words" {...bind('name')} />
      <TextField label={t('stock.event.venue')} autoCapitalize="words" {...bind('venue')} />
      <TextField label={t('stock.event.city')} placeholder={t('stock.form.optional')} {...bind('venueCity')} />
      <DateField withTime label={t('stock.event.startsAt')} {...bind('startsAt')} />
      <ZoneField label={t('stock.event.zone')} {...bind('venueTimeZone')} />
      {occurrences.length > 1 && (
        <ChoiceField label={t('stock.event.twice')} options={occurrences} {...bind('occurrence')} />
      )}
    </Sheet>
  );
}
