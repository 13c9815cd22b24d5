import { CHANGED_EVENT, TOPICS, type Topic } from '@ticket-inventory/core';
import { io } from 'socket.io-client';
import { checkConnection } from './connectivity';
import { refreshTopics } from './queries/client';
import { serverAddress } from './serverAddress';

/** Refetches whatever the server says has changed, until the returned function is called. */
export function followChanges(token: string): () => void {
  const socket = io(serverAddress.get(), { auth: { token }, transports: ['websocket'] });
  const waiting = new Set<Topic>();
  let refreshing = false;

  // One round at a time: hints that arrive faster than a list loads would otherwise keep cancelling it.
  async function refresh(topics: readonly Topic[]): Promise<void> {
    topics.forEach((topic) => waiting.add(topic));
    if (refreshing) return;
    refreshing = true;
    while (waiting.size > 0) {
      const due = [...waiting];
      waiting.clear();
      await refreshTopics(due);
    }
    refreshing = false;
  }

  socket.on(CHANGED_EVENT, refresh);
  // Hints sent while the socket was away are lost.
  socket.on('connect', () => refresh(TOPICS));
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') void refresh(['members']);
    else if (socket.active) checkConnection();
  });
  return () => socket.close();
}
