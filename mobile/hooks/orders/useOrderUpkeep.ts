import { useEffect } from 'react';
import { useProfile } from '@/contexts/SignedIn';
import { followAttachments } from '@/services/airbill-files/attachments';
import { serverNow } from '@/services/clock';
import { dropDraftsExcept } from '@/services/drafts';
import { noticePermission } from '@/services/push';
import { setIconBadge, setReminders } from '@/services/reminders/device-alerts';
import { planReminders } from '@/services/reminders/plan';
import { useStore } from '@/utils/store';
import { useOrdersBadge } from './useAttention';
import { useOpenOrders } from './useOpenOrders';

/** What goes on behind every screen: reminders, the icon's badge, unfinished uploads and finished drafts. */
export function useOrderUpkeep(): void {
  const { userId, notifyPrefs } = useProfile().member;
  const { data: open, isFetchedAfterMount, isSuccess } = useOpenOrders({ refetchOnMount: true });
  const badge = useOrdersBadge();
  const permitted = useStore(noticePermission) === 'granted';
  const wanted = notifyPrefs.order_deadline.push;
  const current = isFetchedAfterMount && isSuccess;

  useEffect(() => {
    if (open && permitted) void setReminders(wanted ? planReminders(open.items, serverNow()) : []);
  }, [open, permitted, wanted]);

  useEffect(() => {
    if (permitted) void setIconBadge(badge);
  }, [badge, permitted]);

  useEffect(() => {
    if (open && current && !open.nextCursor) void dropDraftsExcept(userId, open.items);
  }, [open, current, userId]);

  useEffect(() => followAttachments(userId), [userId]);
}
