import type { Profile } from '@ticket-inventory/core';
import { createContext, use } from 'react';

export const SignedIn = createContext<Profile | null>(null);

/** Who is signed in, for any screen under `app/(app)`. */
export function useProfile(): Profile & { isOwner: boolean } {
  const profile = use(SignedIn);
  if (!profile) throw new Error('useProfile needs a signed-in screen.');
  return { ...profile, isOwner: profile.member.role === 'owner' };
}
