import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { t } from '@/i18n';
import { deviceNotifications } from '@/services/device/notifications';
import { noticePermission, pushRegistrationFailed } from '@/services/push';
import { useStore } from '@/utils/store';

/** Says why a channel would stay silent whatever its switches say: the first cause for each. */
export function ChannelProblems(): ReactElement | null {
  const { server, member } = useProfile();
  const inBrowser = useStore(noticePermission) === 'unsupported';
  const registrationFailed = useStore(pushRegistrationFailed);
  const wantsSms = Object.values(member.notifyPrefs).some(({ sms }) => sms);

  const push =
    (!server.push && 'serverPush') ||
    (inBrowser && 'browserPush') ||
    (!deviceNotifications.canReceivePush && 'buildPush') ||
    (registrationFailed && 'registration');
  const sms = (!server.sms && 'serverSms') || (wantsSms && !member.phone && 'noPhone');

  const message = ([push, sms] as const)
    .flatMap((cause) => (cause ? t(`notifications.cannotSend.${cause}`) : []))
    .join(' ');
  return message ? <Notice tone="warning" title={t('notifications.cannotSend.title')} message={message} /> : null;
}
