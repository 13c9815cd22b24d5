import { useEffect, useState } from 'react';
import type { NoticePermission } from '@/services/device/notifications.types';
import { allowNotifications, noticePermission } from '@/services/push';
import { deviceStorage } from '@/services/storage/plain';
import { useStore } from '@/utils/store';

const DISMISSED_KEY = 'alerts-card-dismissed';

interface AlertsPermission {
  permission: NoticePermission;
  dismissed: boolean;
  allow: () => void;
  dismiss: () => void;
}

export function useAlertsPermission(): AlertsPermission {
  const [dismissed, setDismissed] = useState(true);
  useEffect(() => void deviceStorage.get(DISMISSED_KEY).then((stored) => setDismissed(stored === true)), []);
  return {
    permission: useStore(noticePermission),
    dismissed,
    allow: () => void allowNotifications(),
    dismiss: () => {
      setDismissed(true);
      void deviceStorage.set(DISMISSED_KEY, true);
    },
  };
}
