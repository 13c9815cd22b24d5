import type { Feature } from './feature';
import { forgetOldKeys } from './http/idempotency';

export const platformFeature: Feature = {
  chores: [forgetOldKeys],
  handlers: {
    async health({ context }) {
      await context.db.run('select 1');
      return { status: 'ok', simulator: context.settings.simulator };
    },
  },
};
