export { eventSummary, offeredEvent } from './event-views';
export { isOnOffer, refreshStates } from './listing-states';
export { lockListing, lockListings, type StockedListing } from './locks';
export { publishListings, requestPushes, retryPushes, wakeAfterCommit } from './push-requests';
export { freeTickets, holdTickets, recountTickets } from './tickets';
