import { LABEL_PDF, must } from '../../testing/fake-marketplace';
import type { FakeViagogo, Listing } from './fake-viagogo';

const PAGE_SIZE = 3;
const ADDRESS = { full_name: 'Sample buyer 1', address_1: '1 Main St', city: 'Albany', postal_code: '12207' };

/** The state that confirming leads to, for each ticket type that the fake allows. */
const ONCE_CONFIRMED: Record<string, string> = {
  PaperTicket: 'Print Shipping Label',
  BarcodeMobile: 'Enter Ticket Barcodes',
  TicketMasterMobile: 'Upload Transfer Receipts',
};

interface Call<Body = unknown> {
  Params: { id: string };
  Querystring: { page?: string; updated_since?: string };
  Body: Body;
}

export function serveViagogo(fake: FakeViagogo): void {
  serveListings(fake);
  serveSales(fake);
  serveShipments(fake);
  const { app } = fake.host;
  app.get('/v2/payments', ({ url }) => pageOf(fake.payments, url));
  app.get<Call>('/v2/payments/:id', ({ params }) => must(fake.payments.find(({ id }) => String(id) === params.id)));
}

function serveListings(fake: FakeViagogo): void {
  const { app } = fake.host;
  const path = '/v2/externalsellerlistings/:id';
  const view = ({ external_id, number_of_tickets, seating, ticket_price }: Listing): object => {
    return { id: 7, external_id, number_of_tickets, seating, ticket_price, undeliverable: fake.undeliverable };
  };
  app.put('/v2/listingconstraints', () => ({
    _embedded: { ticket_types: Object.keys(ONCE_CONFIRMED).map((type, id) => ({ id, type })) },
  }));
  app.post<Call<Listing>>('/v2/sellerlistings', ({ body }, reply) => {
    fake.listings.set(body.external_id, { ...body });
    return reply.code(201).send(view(body));
  });
  app.route<Call<Partial<Listing> | undefined>>({
    method: ['GET', 'PATCH'],
    url: path,
    handler({ params, body }, reply) {
      const listing = fake.listings.get(params.id);
      return listing ? view(Object.assign(listing, body)) : reply.code(404).send();
    },
  });
  app.delete<Call>(path, ({ params }, reply) => reply.code(fake.listings.delete(params.id) ? 204 : 404).send());
}

function serveSales(fake: FakeViagogo): void {
  const { app } = fake.host;
  app.get<Call>('/v2/sales/recentupdates', ({ query, url }) => {
    const changed = fake.sales.filter(({ updatedAt }) => updatedAt >= new Date(query.updated_since ?? 0));
    return pageOf(
      changed.map(({ sale }) => sale),
      url,
    );
  });
  app.get<Call>('/v2/sales/:id', ({ params }) => fake.record(params.id).sale);
  app.get<Call>('/v2/sales/:id/ticketholders', ({ params }) => ({
    full_name: ADDRESS.full_name,
    email_address: fake.record(params.id).email,
  }));
  app.patch<Call<{ confirmed?: boolean; barcodes?: object[] }>>('/v2/sales/:id', ({ params: { id }, body }, reply) => {
    const { status, _embedded } = fake.record(id).sale;
    const allowed = body.confirmed ? status === 'Confirm Sales' : ['accepted', 'delivered'].includes(fake.standing(id));
    if (!allowed && status !== 'Re-enter Barcodes') {
      return reply.code(403).send({ code: 'invalid_sale_action', message: `The sale is in the state ${status}.` });
    }
    if (body.confirmed) return fake.change(id, { status: ONCE_CONFIRMED[_embedded.ticket_type.type] });
    const barcodes = body.barcodes?.map((barcode) => ({ ...barcode, status: 'Received' }));
    return fake.change(id, { status: 'Processing Transfer', barcodes });
  });
  app.delete<Call>('/v2/sales/:id', ({ params }, reply) => {
    fake.cancel(params.id);
    return reply.code(204).send();
  });
}

function serveShipments(fake: FakeViagogo): void {
  const { app } = fake.host;
  const path = '/v2/sales/:id/shipments';
  const shipmentOf = (id: string): object => {
    const record = fake.record(id);
    record.shipment ??= { id: fake.nextId(), tracking_number: null };
    return { ...record.shipment, delivery_address: ADDRESS };
  };
  app.get<Call>(path, ({ params, url }) => pageOf([shipmentOf(params.id)], url));
  app.put<Call>(path, ({ params }, reply) =>
    fake.standing(params.id) === 'open' ? reply.code(403).send({ code: 'invalid_sale_action' }) : shipmentOf(params.id),
  );
  app.patch<Call<object>>(`${path}/:shipmentId`, ({ params: { id }, body }) => {
    Object.assign(must(fake.record(id).shipment), body);
    fake.change(id, { status: 'On the Way' });
    return shipmentOf(id);
  });
  app.get(`${path}/:shipmentId/label`, () => LABEL_PDF);
}

/** The next link names a host that does not exist, which the adapter must not follow. */
function pageOf(all: object[], path: string): object {
  const next = new URL(path, 'https://marketplace.invalid');
  const page = Number(next.searchParams.get('page') ?? 1);
  next.searchParams.set('page', String(page + 1));
  const items = all.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return {
    total_items: all.length,
    _links: page * PAGE_SIZE < all.length ? { next: { href: next.href } } : {},
    _embedded: items.length > 0 ? { items } : null,
  };
}
