import { useEffect } from 'react';
import { createStore, useStore } from '@/utils/store';

export const QUEUE_TABS = ['new', 'accepted', 'fulfilled', 'rejected', 'completed'] as const;
export type QueueTab = (typeof QUEUE_TABS)[number] | 'attention';

interface QueueView {
  tab: QueueTab;
  typed: string;
}

const OPENING: QueueView = { tab: 'new', typed: '' };
// Kept outside the screen, because the strip on the app's other tabs chooses a tab too.
const view = createStore(OPENING);

/** The queue's chosen tab and search text. They last as long as its screen. */
export function useQueueView(): QueueView {
  useEffect(() => () => view.set(OPENING), []);
  return useStore(view);
}

export function chooseQueueTab(tab: QueueTab): void {
  view.set({ tab, typed: '' });
}

export function searchQueue(typed: string): void {
  view.set({ ...view.get(), typed });
}
