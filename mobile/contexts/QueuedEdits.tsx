import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { keepSending, openEditQueue, type EditQueue } from '@/services/editQueue';
import { useProfile } from './SignedIn';

const QueuedEdits = createContext<EditQueue | null>(null);

/** Opens the signed-in user's edit queue and keeps sending it. */
export function EditQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const { userId } = useProfile().member;
  const queue = useMemo(() => openEditQueue(userId), [userId]);
  useEffect(() => keepSending(queue), [queue]);
  return <QueuedEdits value={queue}>{children}</QueuedEdits>;
}

export function useEditQueue(): EditQueue {
  const queue = use(QueuedEdits);
  if (!queue) throw new Error('useEditQueue needs a signed-in screen.');
  return queue;
}
