import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { BannerFrame } from '@/components/shell/BannerFrame';
import { SignedIn } from '@/contexts/SignedIn';
import { useCurrentSession } from '@/hooks/useCurrentSession';
import { queryClient } from '@/services/queries/client';

// Answers arrive from a real server at any moment, not only while a test waits for them.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Draws part of a screen for whoever `signUp` signed in. Query it through the testing library's `screen`. */
export function renderScreen(element: ReactElement): void {
  render(element, { wrapper: Surroundings });
}

function Surroundings({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <SignedIn value={useCurrentSession()}>
        <BannerFrame>{children}</BannerFrame>
      </SignedIn>
    </QueryClientProvider>
  );
}
