import { afterAll } from 'vitest';
import type { Settings } from '../../platform/settings';
import type { TestServer } from '../../testing';
import { useTestServer } from '../../testing/use-test-server';
import { FakeTicketEvolution } from '../ticket-evolution/testing/fake-ticket-evolution';
import { FakeViagogo } from '../viagogo/testing/fake-viagogo';

export const LIVE_MARKETPLACES = ['stubhub', 'viagogo', 'ticketevolution'] as const;
export type Live = (typeof LIVE_MARKETPLACES)[number];

/** Either API's call for changed orders. */
export const POLL = /GET \/v\d\/(sales\/recentupdates|orders\?)/;

export interface Rig {
  server: TestServer;
  fakes: { stubhub: FakeViagogo; viagogo: FakeViagogo; ticketevolution: FakeTicketEvolution };
}

/** The real server with every marketplace address set to a local fake, all on one clock. */
export async function useFakes(settings: Partial<Settings> = {}): Promise<Rig> {
  const fakes = { stubhub: new FakeViagogo(), viagogo: new FakeViagogo(), ticketevolution: new FakeTicketEvolution() };
  const hosts = await Promise.all(Object.values(fakes).map(({ host }) => host.listen()));
  afterAll(() => Promise.all(hosts.map(({ app }) => app.close())));
  const server = await useTestServer({
    ...settings,
    logLevel: 'error',
    marketplaceUrls: {
      stubhubApi: fakes.stubhub.host.url,
      stubhubAuth: fakes.stubhub.host.url,
      viagogoApi: fakes.viagogo.host.url,
      viagogoAuth: fakes.viagogo.host.url,
      ticketevolutionApi: fakes.ticketevolution.host.url,
    },
  });
  for (const host of hosts) host.now = server.context.now;
  return { server, fakes };
}
