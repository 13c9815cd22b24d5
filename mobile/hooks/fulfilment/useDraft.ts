import { recipientOf, type Order } from '@ticket-inventory/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useProfile } from '@/contexts/SignedIn';
import { drafts, type Draft } from '@/services/drafts';

export interface Work {
  order: Order;
  draft: Draft;
  edit: (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
}

export function seenOf(order: Order): Draft['seen'] {
  return { revision: order.revision, recipient: recipientOf(order) };
}

/** An order with its draft, which is stored on every change. Null until the stored draft has been read. */
export function useDraft(order: Order): Work | null {
  const { userId } = useProfile().member;
  const [draft, setDraft] = useState<Draft | null>(null);
  const begin = useEffectEvent((stored: Draft | null) => setDraft(stored ?? { seen: seenOf(order) }));

  useEffect(() => {
    void drafts.read(userId, order.id).then((stored) => begin(stored));
  }, [userId, order.id]);

  useEffect(() => {
    if (draft) void drafts.save(userId, order.id, draft);
  }, [userId, order.id, draft]);

  const edit: Work['edit'] = (change) =>
    setDraft((before) => before && { ...before, ...(typeof change === 'function' ? change(before) : change) });

  return draft && { order, draft, edit };
}

/** Erases the draft of an order that has left the member's hands. The server keeps what was sent. */
export function useDraftErased(orderId: string): void {
  const { userId } = useProfile().member;
  useEffect(() => void drafts.drop(userId, orderId), [userId, orderId]);
}
