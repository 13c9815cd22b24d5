export const MARKETPLACES = [
  'stubhub',
  'viagogo',
  'vividseats',
  'seatgeek',
  'tickpick',
  'ticketmaster',
  'ticketnetwork',
  'ticketevolution',
  'gametime',
] as const;
export type Marketplace = (typeof MARKETPLACES)[number];

export const MARKETPLACE_NAMES: Record<Marketplace, string> = {
  stubhub: 'StubHub',
  viagogo: 'viagogo',
  vividseats: 'Vivid Seats',
  seatgeek: 'SeatGeek',
  tickpick: 'TickPick',
  ticketmaster: 'Ticketmaster',
  ticketnetwork: 'TicketNetwork',
  ticketevolution: 'Ticket Evolution',
  gametime: 'Gametime',
};

export type CredentialField = 'clientId' | 'clientSecret' | 'refreshToken' | 'token' | 'secret' | 'officeId' | 'userId';

/** What a seller enters to connect each marketplace that has a live adapter. */
export const CREDENTIAL_FIELDS: Partial<Record<Marketplace, readonly CredentialField[]>> = {
  stubhub: ['clientId', 'clientSecret', 'refreshToken'],
  viagogo: ['clientId', 'clientSecret', 'refreshToken'],
  ticketevolution: ['token', 'secret', 'officeId', 'userId'],
};

export function marketplaceLabel(marketplace: Marketplace, simulated: boolean): string {
  return simulated ? `${MARKETPLACE_NAMES[marketplace]} (simulated)` : MARKETPLACE_NAMES[marketplace];
}
