import type { Order } from '@ticket-inventory/core';
import { useEffect } from 'react';
import { useProfile } from '@/contexts/SignedIn';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';

export interface Claiming {
  standing: 'mine' | 'theirs' | 'starting' | 'untold';
  retry: () => void;
}

/** Claims the order for as long as nobody has it, so that a colleague hears before any ticket is sent. */
export function useClaim({ id, claim }: Order): Claiming {
  const { member } = useProfile();
  const online = useOnline();
  const { mutate, error } = useWrite('claimOrder');
  const free = claim === null;

  useEffect(() => {
    if (free && online) mutate({ params: { id } });
  }, [free, online, id, mutate]);

  const retry = (): void => mutate({ params: { id } });
  if (claim) return { standing: claim.memberId === member.id ? 'mine' : 'theirs', retry };
  return { standing: online && !error ? 'starting' : 'untold', retry };
}
