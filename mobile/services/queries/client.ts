import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { endpointFor, type CallAnswer, type CallName, type Page, type Topic } from '@ticket-inventory/core';
import { millisecondsInDay } from 'date-fns/constants';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are always tried and fail at once, since connectivity is judged by their outcome.
    queries: { networkMode: 'always', retry: false, staleTime: 5000, gcTime: millisecondsInDay },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** A `local` answer is worked out on this device, and only shares its call's topics. */
export type CallKey = readonly [name: CallName, input: object, kind?: 'paged' | 'local'];
export type ItemOf<Name extends CallName> = CallAnswer<Name> extends Page<infer Item> ? Item : never;

/** The topics that a read depends on, by the first segment of its path. */
const TOPICS_READ: Record<string, readonly Topic[]> = {
  orders: ['orders'],
  listings: ['listings'],
  events: ['listings'],
  barcodes: ['barcodes', 'listings'],
  'pricing-rules': ['rules', 'listings'],
  payouts: ['payouts', 'orders'],
  analytics: ['orders', 'listings'],
  marketplaces: ['marketplaces'],
  simulator: ['marketplaces'],
  me: ['members'],
  members: ['members'],
  invites: ['members'],
};

/** Refetches what is on screen for these topics, and marks the rest stale. */
export function refreshTopics(topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [name] }) => {
      const [, area = ''] = endpointFor(name as CallName).path.split('/');
      return TOPICS_READ[area]?.some((topic) => topics.includes(topic)) ?? false;
    },
  });
}

const RECORD_READS = ['readOrder', 'readListing', 'readPayout', 'readRule'] as const;

/** Shows a write's answer on the record's own screen at once, and refreshes whatever else the write changed. */
export function absorbWrite(name: CallName, answer: unknown): void {
  const endpoint = endpointFor(name);
  const read = RECORD_READS.find((candidate) => endpointFor(candidate).answer === endpoint.answer);
  if (read) queryClient.setQueryData([read, { params: { id: (answer as { id: string }).id } }], answer);
  if (name === 'editProfile') queryClient.setQueryData(['readProfile', {}], answer);
  void refreshTopics(endpoint.changes ?? []);
}

/** The server's cached answers to one call, whatever its input, latest first. */
export function loadedAnswers(name: CallName): { at: number; data: unknown }[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [name] })
    .filter(({ queryKey, state }) => queryKey[2] !== 'local' && state.data !== undefined)
    .map(({ state }) => ({ at: state.dataUpdatedAt, data: state.data }))
    .sort((a, b) => b.at - a.at);
}

/** The rows of a list's cached answer, which is one page or many. */
export function rowsOf<Row>(answer: unknown): Row[] {
  const list = answer as Page<Row> | InfiniteData<Page<Row>>;
  return 'pages' in list ? list.pages.flatMap((page) => page.items) : list.items;
}

/** A row that some list has already loaded, to show while its own record loads or cannot be reached. */
export function findListed<Name extends CallName>(name: Name, id: string): ItemOf<Name> | undefined {
  return loadedAnswers(name)
    .flatMap(({ data }) => rowsOf<ItemOf<Name> & { id: string }>(data))
    .find((item) => item.id === id);
}
