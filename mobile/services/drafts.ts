import { userSecrets } from './storage';

/** What a member has entered towards one delivery. A field that is absent shows what the order already holds. */
export interface Draft {
  /** The recipient that the member saw on starting, which is the one that the tickets went to. */
  seen: { revision: number; recipient: string };
  transferRef?: string;
  confirmedSent?: boolean;
  barcodeIds?: string[];
  tracking?: string;
  /** The member's own choice. Until there is one, the tracking number suggests it. */
  carrier?: string;
}

const PREFIX = 'draft:';

// Drafts hold transfer references, so they wait in the keychain.
export const drafts = {
  read: (userId: string, orderId: string): Promise<Draft | null> => userSecrets(userId).get(PREFIX + orderId),
  save: (userId: string, orderId: string, draft: Draft): Promise<void> =>
    userSecrets(userId).set(PREFIX + orderId, draft),
  drop: (userId: string, orderId: string): Promise<void> => userSecrets(userId).remove(PREFIX + orderId),
};

/** Erases the drafts of orders that someone else has finished. */
export async function dropDraftsExcept(userId: string, openOrders: readonly { id: string }[]): Promise<void> {
  const secrets = userSecrets(userId);
  const needed = new Set(openOrders.map(({ id }) => PREFIX + id));
  const finished = (await secrets.names()).filter((name) => name.startsWith(PREFIX) && !needed.has(name));
  await Promise.all(finished.map(secrets.remove));
}
