import type { Feature } from '../platform/feature';
import { wholeList } from '../platform/http/paging';
import { addBarcode, replaceBarcode } from './add-barcode';
import { findBarcode, listBarcodes, revealBarcode } from './read-barcodes';
import { removeBarcode } from './remove-barcode';

export { addBarcode, listBarcodes };

export const barcodesFeature: Feature = {
  handlers: {
    listBarcodes: async ({ context, actor, query }) =>
      wholeList(await listBarcodes(context.db, actor.accountId, query.listingId)),
    findBarcode: async ({ context: { db, secrets }, actor, body }) => ({
      match: await findBarcode(db, secrets, actor.accountId, body.code),
    }),
    addBarcode: ({ actor, body, commit }) => commit((unit) => addBarcode(unit, actor.accountId, body)),
    revealBarcode: ({ actor, params, commit }) => commit((unit) => revealBarcode(unit, actor, params.id)),
    replaceBarcode: ({ actor, params, body, commit }) =>
      commit((unit) => replaceBarcode(unit, actor.accountId, params.id, body)),
    removeBarcode: ({ actor, params, commit }) =>
      commit(async (unit) => {
        await removeBarcode(unit, actor.accountId, params.id);
        return {};
      }),
  },
};
