import { noticeTypesFor, type NoticeType } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section, SwitchRow, type IconName } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';

const ICONS: Record<NoticeType, IconName> = {
  new_order: 'receipt-outline',
  order_deadline: 'alarm-outline',
  sync_error: 'sync-outline',
  price_change: 'pricetag-outline',
  payout_received: 'wallet-outline',
};

export function NoticeSwitches(): ReactElement {
  const { role } = useProfile().member;
  return (
    <>
      {noticeTypesFor(role).map((type) => (
        <Section key={type} icon={ICONS[type]} title={t(`notifications.types.${type}`)}>
          <View className="-mt-1 flex-row flex-wrap gap-3">
            <ChannelSwitch type={type} channel="push" />
            <ChannelSwitch type={type} channel="sms" />
          </View>
        </Section>
      ))}
    </>
  );
}

function ChannelSwitch({ type, channel }: { type: NoticeType; channel: 'push' | 'sms' }): ReactElement {
  const saved = useProfile().member.notifyPrefs[type][channel];
  const edit = useWrite('editProfile');
  const sending = edit.isPending ? edit.variables.body?.notifyPrefs?.[type]?.[channel] : undefined;
  const title = t(`notifications.${channel}`);
  return (
    <View className="min-w-32 flex-1 rounded-xl bg-well px-3">
      <SwitchRow
        title={title}
        accessibilityLabel={t('notifications.switchLabel', { type: t(`notifications.types.${type}`), channel: title })}
        value={sending ?? saved}
        onChange={(on) =>
          edit.mutate({ body: { notifyPrefs: { [type]: { [channel]: on } } } }, { onError: toast.failure })
        }
      />
    </View>
  );
}
