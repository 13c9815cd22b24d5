import type { Settings } from '../platform/settings';

export type Channel = 'push' | 'sms';

/** What can be sent for an account. Anyone can open a sample account, so those never spend the operator's texts. */
export function channelsOf(settings: Settings, account: { sample: boolean }): Record<Channel, boolean> {
  return { push: Boolean(settings.expoProjectId), sms: Boolean(settings.smppUrl) && !account.sample };
}
