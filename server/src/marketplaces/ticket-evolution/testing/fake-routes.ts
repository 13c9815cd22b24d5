import { createHmac } from 'node:crypto';
import { LABEL_PDF, must } from '../../testing/fake-marketplace';
import type { FakeOrder, FakeShipment, FakeTicketEvolution, Ticket } from './fake-ticket-evolution';

export const LABEL_TRACKING = '794658132210';

/** A matinee and an evening show. The test seller's usual event is the second, at 7:30 PM in New York. */
const EVENTS = ['14:00', '19:30'].map((time, index) => ({
  id: index + 1,
  name: 'Winter Classic',
  occurs_at: `2098-02-28T${time}:00Z`,
  venue: { name: 'Harbor Arena' },
}));

interface Call<Body = Record<string, string>> {
  Params: { id: string };
  Querystring: Record<string, string>;
  Body: Body;
}

export function serveTicketEvolution(fake: FakeTicketEvolution): void {
  const { app } = fake.host;
  app.addHook('preValidation', async ({ method, url, headers, body }, reply) => {
    const [path, query = ''] = url.split('?');
    const content = body ? JSON.stringify(body) : query.split('&').sort().join('&');
    const expected = createHmac('sha256', fake.keys.secret).update(`${method} ${headers.host}${path}?${content}`);
    if (headers['x-token'] !== fake.keys.token || headers['x-signature'] !== expected.digest('base64')) {
      await reply.code(401).send({ error: 'Not Authorized' });
    }
  });
  app.get('/v9/offices/116', () => ({ id: 116 }));
  app.get('/v9/users/42', () => ({ id: 42 }));
  app.get('/v9/events', () => ({ events: EVENTS }));
  app.get<Call>('/v9/payments', ({ query }) => ({
    payments: fake.payments.filter((payment) => String(payment.order_link_id) === query.order_id),
  }));
  serveInventory(fake);
  serveOrders(fake);
  serveShipments(fake);
}

function serveInventory(fake: FakeTicketEvolution): void {
  const { app } = fake.host;
  const onSale = (): { id: number }[] =>
    [...fake.inventory]
      .filter(([, { quantity }]) => quantity > 0)
      .map(([id, { remote_id, section, price, quantity }]) => {
        return { id: Number(id), remote_id, section, wholesale_price: price, available_quantity: quantity };
      });
  app.get<Call>('/v9/listings', ({ query }) => ({
    ticket_groups: [...onSale(), ...(query.owned ? [] : fake.competitors)],
  }));
  app.get<Call>('/v9/listings/:id', ({ params }, reply) => {
    return onSale().find(({ id }) => String(id) === params.id) ?? reply.code(404).send();
  });
  app.post<Call<{ inventory: { ticket: Ticket } }>>('/v9/inventory', ({ body: { inventory } }, reply) => {
    const id = fake.nextId();
    fake.inventory.set(String(id), { ...inventory.ticket });
    return reply.code(201).send({ inventory: { id } });
  });
  app.patch<Call<{ inventory: { ticket: object } }>>('/v9/inventory/:id', ({ params, body }, reply) => {
    const ticket = fake.inventory.get(params.id);
    return ticket ? Object.assign(ticket, body.inventory.ticket) : reply.code(404).send();
  });
  app.delete<Call>('/v9/inventory/:id', ({ params }, reply) =>
    reply.code(fake.inventory.delete(params.id) ? 204 : 404).send(),
  );
}

function serveOrders(fake: FakeTicketEvolution): void {
  const { app } = fake.host;
  app.get<Call>('/v9/orders', ({ query }) => {
    const since = new Date(query['updated_at.gte'] ?? 0);
    const changed = fake.orders.filter((order) => new Date(order.updated_at) >= since);
    const [page, size] = [Number(query.page), Math.min(Number(query.per_page), 10)];
    return { total_entries: changed.length, orders: changed.slice((page - 1) * size, page * size) };
  });
  app.get<Call>('/v9/orders/:id', ({ params }) => fake.order(params.id));
  app.post<Call>('/v9/orders/:id/accept', ({ params: { id }, body }, reply) =>
    fake.order(id).state === 'pending' && body.reviewer_id
      ? fake.change(id, { state: 'accepted' })
      : reply.code(422).send({ error: 'The order cannot be accepted.' }),
  );
  app.post<Call>('/v9/orders/:id/reject', ({ params }) => fake.change(params.id, { state: 'rejected' }));
}

function serveShipments(fake: FakeTicketEvolution): void {
  const { app } = fake.host;
  const path = '/v9/shipments/:id';
  const touch = (id: string): { order: FakeOrder; shipment: FakeShipment } => {
    const order = must(fake.orders.find(({ shipments }) => String(shipments.at(-1)?.id) === id));
    return { order: fake.change(String(order.id), {}), shipment: must(order.shipments.at(-1)) };
  };
  app.put<Call>(path, ({ params, body }) => {
    const { order, shipment } = touch(params.id);
    shipment.state = 'canceled';
    const recipient = { ship_to_name: 'Sample buyer 1', email_address: { address: 'buyer@example.com' } };
    order.shipments.push({ id: fake.nextId(), type: must(body.mobile_transfer_type), state: 'pending', ...recipient });
    return order.shipments.at(-1);
  });
  app.put<Call>(`${path}/complete`, ({ params, body }) => {
    const { order, shipment } = touch(params.id);
    order.state = 'completed';
    return Object.assign(shipment, body, { state: 'delivered' });
  });
  app.post<Call>(`${path}/upload_airbill`, ({ params, body }) =>
    Object.assign(touch(params.id).shipment, { tracking_number: body.tracking_number }),
  );
  app.post<Call>(`${path}/airbill`, ({ params }) =>
    Object.assign(touch(params.id).shipment, { tracking_number: LABEL_TRACKING }),
  );
  app.get(`${path}/get_airbill`, () => ({ file: LABEL_PDF.toString('base64') }));
}
