import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { byId, id, instant, marketplaceId, nothing, optionalText, pageOf, pageQuery, requiredText } from './fields';

const ROLES = ['owner', 'assistant'] as const;
export const NOTICE_TYPES = ['new_order', 'order_deadline', 'sync_error', 'price_change', 'payout_received'] as const;
export type Role = (typeof ROLES)[number];
export type NoticeType = (typeof NOTICE_TYPES)[number];

/** Payouts are the owner's business, so an assistant is not told of them. */
export function noticeTypesFor(role: Role): NoticeType[] {
  return NOTICE_TYPES.filter((type) => role === 'owner' || type !== 'payout_received');
}

const channels = z.object({ push: z.boolean(), sms: z.boolean() });
const notifyPrefs = z.record(z.enum(NOTICE_TYPES), channels);
export type NotifyPrefs = z.infer<typeof notifyPrefs>;

/** The `data` of a push message: what a tap opens. */
export interface PushData {
  type: NoticeType;
  orderId?: string;
  listingId?: string;
  payoutId?: string;
}

/** The Android channel that the app creates and every push names. */
export const PUSH_CHANNEL = 'alerts';

const member = z.object({
  id,
  accountId: id,
  userId: id,
  email: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  phone: z.string().nullable(),
  notifyPrefs,
});
export type Member = z.infer<typeof member>;

const account = z.object({ id, name: z.string(), ownerUserId: id, sample: z.boolean(), createdAt: instant });

const profile = z.object({
  member,
  account,
  /** What this server can do. */
  server: z.object({ push: z.boolean(), sms: z.boolean(), simulator: z.boolean() }),
});
export type Profile = z.infer<typeof profile>;

const session = profile.extend({ token: z.string() });
export type Session = z.infer<typeof session>;

const email = requiredText(254, 'Enter your email.')
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an email address, such as you@example.com.' }));
const password = z.string('Enter your password.').max(256, 'Use at most 256 characters.');

export const signInInput = z.object({ email, password: password.min(1, 'Enter your password.') });
export const signUpInput = z.object({
  email,
  password: password.min(8, 'Use at least 8 characters.'),
  name: optionalText(60).optional(),
  inviteCode: optionalText(60).optional(),
});

const invite = z.object({ id, createdAt: instant, expiresAt: instant });

const notificationLog = z.object({
  id,
  memberId: id,
  type: z.enum(NOTICE_TYPES),
  channel: z.enum(['push', 'sms']),
  sentAt: instant,
  status: z.enum(['sent', 'failed']),
});

export const accountEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Says whether the server and its database answer',
    access: 'public',
    answer: z.object({ status: z.literal('ok'), simulator: z.boolean() }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Creates a seller account, or joins one with an invite code',
    access: 'public',
    body: signUpInput,
    answer: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Starts a session',
    access: 'public',
    body: signInInput,
    answer: session,
  },
  openSample: {
    method: 'POST',
    path: '/auth/sample',
    summary: 'Opens a new account filled with sample data',
    access: 'public',
    answer: session,
    slow: true,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'Ends this session', access: 'member', answer: nothing },
  readProfile: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member, their account and what the server can send',
    access: 'member',
    answer: profile,
  },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes the member’s name, phone number or notification switches',
    access: 'member',
    body: z.object({
      name: requiredText(60, 'Enter your name.').optional(),
      phone: optionalText(40).nullable().optional(),
      notifyPrefs: z.partialRecord(z.enum(NOTICE_TYPES), channels.partial()).optional(),
    }),
    answer: profile,
    changes: ['members'],
  },
  savePushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Sets the Expo push token of this session’s phone',
    access: 'member',
    body: z.object({ token: requiredText(200, 'Give the Expo push token.') }),
    answer: nothing,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'What was sent to this member, newest first',
    access: 'member',
    query: pageQuery,
    answer: pageOf(notificationLog),
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'The account’s members',
    access: 'owner',
    answer: pageOf(member),
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Removes an assistant, with their sessions and claims',
    access: 'owner',
    params: byId,
    answer: nothing,
    changes: ['members', 'orders'],
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: 'The invites that can still be used',
    access: 'owner',
    answer: pageOf(invite),
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Makes a code that lets one assistant join within 7 days',
    access: 'owner',
    answer: invite.extend({ code: z.string() }),
    changes: ['members'],
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Withdraws an invite',
    access: 'owner',
    params: byId,
    answer: nothing,
    changes: ['members'],
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delists everything, then deletes the account and all that it holds',
    access: 'owner',
    answer: z.object({ notDelisted: z.array(marketplaceId) }),
    changes: ['members'],
    slow: true,
  },
} as const satisfies Record<string, Endpoint>;
