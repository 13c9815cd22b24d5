import type { Feature } from '../platform/feature';
import { found } from '../platform/http/refusals';
import { lockListing, retryPushes } from '../stock';
import { createListing } from './create-listing';
import { deleteListing } from './delete-listing';
import { editListing } from './edit-listing';
import { createEvent, listEvents } from './events';
import { listListings } from './list-listings';
import { readListing } from './read-listing';

export { createEvent, createListing, editListing };

export const inventoryFeature: Feature = {
  handlers: {
    listEvents: ({ context, actor, query }) => listEvents(context, actor.accountId, query),
    createEvent: ({ actor, body, commit }) => commit((unit) => createEvent(unit, actor.accountId, body)),
    listListings: ({ context, actor, query }) => listListings(context.db, actor.accountId, query),
    readListing: ({ context, actor, params }) => readListing(context.db, actor.accountId, params.id),
    createListing: ({ actor, body, commit }) => commit((unit) => createListing(unit, actor, body)),
    editListing: ({ actor, params, body, commit }) => commit((unit) => editListing(unit, actor, params.id, body)),
    deleteListing: ({ actor, params, body, commit }) =>
      commit((unit) => deleteListing(unit, actor.accountId, params.id, body?.version)),
    retryListing: ({ actor: { accountId }, params: { id }, commit }) =>
      commit(async (unit) => {
        found(await lockListing(unit.tx, accountId, id), 'listing');
        await retryPushes(unit, accountId, id);
        return readListing(unit.tx, accountId, id);
      }),
  },
};
