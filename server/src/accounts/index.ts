import type { Feature } from '../platform/feature';
import { deleteAccount } from './deletion';
import { createInvite, listInvites, revokeInvite } from './invites';
import { listMembers, removeMember } from './members';
import { editProfile, readProfile } from './profile';
import { signIn, signOut } from './sessions';
import { signUp } from './sign-up';
import { forgetWrongSignIns } from './wrong-sign-ins';

export { eraseAccount } from './deletion';
export { resetPassword } from './reset-password';
export { startSession } from './sessions';
export { createAccount } from './sign-up';

export const accountsFeature: Feature = {
  handlers: {
    signUp,
    signIn,
    signOut,
    readProfile,
    editProfile,
    listMembers,
    removeMember,
    listInvites,
    createInvite,
    revokeInvite,
    deleteAccount,
  },
  chores: [forgetWrongSignIns],
};
