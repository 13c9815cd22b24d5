import { prepareAirbillFile } from '../airbill-files';
import { readOrder } from '../orders';
import type { Feature } from '../platform/feature';
import { invalid } from '../platform/http/refusals';
import { attachAirbillFile, createAirbill, storedAirbillFile } from './airbills';
import { correctFulfilment, fulfilOrder } from './fulfil';
import { adapterOf, asDownload, findReuse, marketplaceLabelOf } from './lookups';

export { deliveryOf } from './deliveries';

export const fulfilmentFeature: Feature = {
  handlers: {
    fulfilOrder: ({ actor, params, body, commit }) => commit((unit) => fulfilOrder(unit, actor, params.id, body)),
    correctFulfilment: ({ actor, params, body, commit }) =>
      commit((unit) => correctFulfilment(unit, actor, params.id, body)),
    async findReuse({ context, actor, params, body }) {
      return findReuse(
        context,
        await readOrder(context.db, actor.accountId, params.id),
        body.transferRef ?? body.tracking,
      );
    },
    async createAirbill({ actor, body, file, commit }) {
      const prepared = file && (await prepareAirbillFile(file));
      return commit((unit) => createAirbill(unit, actor, body, prepared));
    },
    async attachAirbillFile({ context, actor, params, file, commit }) {
      const { wantsAirbillFile } = await adapterOf(context, await readOrder(context.db, actor.accountId, params.id));
      if (!file) throw invalid({ file: 'Attach a photo or PDF of the airbill.' });
      const prepared = await prepareAirbillFile(file);
      return commit((unit) => attachAirbillFile(unit, actor, params.id, prepared, wantsAirbillFile));
    },
    async readAirbillFile({ context: { db }, actor, params }) {
      return asDownload(await storedAirbillFile(db, await readOrder(db, actor.accountId, params.id)), 'airbill');
    },
    async readMarketplaceLabel({ context, actor, params }) {
      return asDownload(
        await marketplaceLabelOf(context, await readOrder(context.db, actor.accountId, params.id)),
        'label',
      );
    },
  },
};
