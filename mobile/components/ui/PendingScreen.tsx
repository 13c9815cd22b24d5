import type { ReactElement } from 'react';
import { Header } from './Header';
import { NotLoaded, type Loadable } from './Loaded';
import { Screen, ScrollBody } from './Screen';

/** Stands in for a detail or edit screen until its record has loaded. */
export function PendingScreen({ title, query }: { title: string; query: Loadable<unknown> }): ReactElement {
  return (
    <Screen>
      <Header back title={title} />
      <ScrollBody>
        <NotLoaded query={query} />
      </ScrollBody>
    </Screen>
  );
}
