import type { Session } from '@ticket-inventory/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { OrderUpkeep } from '@/components/orders/OrderUpkeep';
import { EditQueueProvider } from '@/contexts/QueuedEdits';
import { SignedIn } from '@/contexts/SignedIn';
import { useSessionServices } from '@/hooks/useSessionServices';
import { BannerFrame } from './BannerFrame';

export function SessionScope({ session, children }: { session: Session; children: ReactNode }): ReactElement {
  useSessionServices(session);
  return (
    <SignedIn value={session}>
      <StatusBar style="light" />
      <OrderUpkeep />
      <EditQueueProvider>
        <BannerFrame>{children}</BannerFrame>
      </EditQueueProvider>
    </SignedIn>
  );
}
