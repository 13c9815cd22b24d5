import type { ReactElement, ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none yet. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  if (query.data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}

/** A skeleton while a query loads, and its error with a retry button once it has failed. */
export function NotLoaded({ query }: { query: Loadable<unknown> }): ReactElement {
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={query.error.message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
}

/** Says that the data on screen could not be refreshed. */
export function StaleNotice({ query }: { query: Loadable<unknown> }): ReactElement | null {
  if (!query.error) return null;
  return (
    <Notice tone="warning" title={t('common.stale')} message={query.error.message}>
      <Button compact variant="neutral" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </Notice>
  );
}
