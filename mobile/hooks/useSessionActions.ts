import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CallInput } from '@ticket-inventory/core';
import { useProfile } from '@/contexts/SignedIn';
import { t } from '@/i18n';
import { api, type CallFailure } from '@/services/api';
import { beginSession, leaveNothing, signOut } from '@/services/session';
import { marketplaceNames } from '@/utils/listingText';

type Action<Input = void> = UseMutationResult<void, CallFailure, Input>;

export function useEntry<Name extends 'signIn' | 'signUp' | 'openSample'>(name: Name): Action<CallInput<Name>> {
  return useMutation({
    mutationFn: async (input) =>
      beginSession(await api.call(name, input), name === 'openSample' ? '/orders' : '/inventory'),
  });
}

export function useSignOut(): Action {
  const { member } = useProfile();
  return useMutation({ mutationFn: () => signOut(member.userId) });
}

export function useAccountDeletion(): Action {
  const { member } = useProfile();
  return useMutation({
    mutationFn: async () => {
      const { notDelisted } = await api.call('deleteAccount', {});
      const names = marketplaceNames(notDelisted);
      await leaveNothing(
        member.userId,
        t(names ? 'account.deletion.doneButListed' : 'account.deletion.done', { names }),
      );
    },
  });
}
