import { useState, type ReactElement } from 'react';
import { DateField, Sheet } from '@/components/ui';
import { t } from '@/i18n';
import type { ChosenEvent } from '@/services/editQueue';
import { rangeProblems } from '@/utils/days';
import { ChosenEventRow, EventSearch } from './EventSearch';

export interface EventFilters {
  event: ChosenEvent | null;
  from: string;
  to: string;
}

export const NO_EVENT_FILTERS: EventFilters = { event: null, from: '', to: '' };

interface FilterSheetProps {
  visible: boolean;
  /** What is being chosen, which the list does not follow until it is applied. */
  draft: EventFilters;
  onChange: (draft: EventFilters) => void;
  onApply: () => void;
  onClose: () => void;
}

export function FilterSheet({ visible, draft, onChange, onApply, onClose }: FilterSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const problems = rangeProblems(draft);
  const change = (part: Partial<EventFilters>): void => onChange({ ...draft, ...part });
  return (
    <Sheet
      visible={visible}
      title={t('stock.filters.open')}
      onClose={onClose}
      submit={{ label: t('stock.filters.apply'), onPress: onApply, disabled: Boolean(problems.from ?? problems.to) }}
    >
      {draft.event ? (
        <ChosenEventRow event={draft.event} onClear={() => change({ event: null })} />
      ) : (
        <EventSearch search={search} onSearch={setSearch} onChoose={(event) => change({ event })} />
      )}
      <DateField
        label={t('stock.filters.from')}
        value={draft.from}
        error={problems.from}
        onChange={(from) => change({ from })}
      />
      <DateField label={t('stock.filters.to')} value={draft.to} error={problems.to} onChange={(to) => change({ to })} />
    </Sheet>
  );
}
