import type { Feature } from '../platform/feature';
import { readAnalytics } from './read-analytics';

export const analyticsFeature: Feature = {
  handlers: { readAnalytics: ({ context, actor, query }) => readAnalytics(context.db, actor.accountId, query) },
};
