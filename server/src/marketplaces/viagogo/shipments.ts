import { z } from 'zod';
import { prepareAirbillFile } from '../../airbill-files';
import type { AirbillFile, OrderRef } from '../adapter';
import { nullIfRefused, type RemoteApi } from '../remote/api';
import { addressLine, lenient, remoteId, remoteText, sameTracking } from '../remote/fields';
import { halPage } from './hal';

const address = z
  .object({
    full_name: remoteText,
    address_1: remoteText,
    address_2: remoteText,
    address_3: remoteText,
    city: remoteText,
    state_province: remoteText,
    postal_code: remoteText,
    country_code: remoteText,
  })
  .transform(({ full_name: name, ...place }) => ({ name, line: addressLine(Object.values(place)) }));

const shipmentShape = z.object({ id: remoteId, tracking_number: remoteText, delivery_address: lenient(address) });
type Shipment = z.infer<typeof shipmentShape>;

/** The newest, since a sale can have several. */
export async function currentShipment(api: RemoteApi, saleId: string): Promise<Shipment | null> {
  const page = await api.find(halPage, `/sales/${saleId}/shipments`);
  const shipments = page?.items.flatMap((item) => shipmentShape.safeParse(item).data ?? []) ?? [];
  return shipments.sort((a, b) => Number(b.id) - Number(a.id))[0] ?? null;
}

export async function sendTracking(api: RemoteApi, saleId: string, tracking: string | null): Promise<void> {
  if (!tracking) throw api.refusal('needs the tracking number, and takes no airbill file. Enter the number.');
  const shipment = await currentShipment(api, saleId);
  if (sameTracking(shipment?.tracking_number, tracking)) return;
  const path = shipment ? `/sales/${saleId}/shipments/${shipment.id}` : `/sales/${saleId}`;
  await api.call('PATCH', path, { body: { tracking_number: tracking } });
}

/** The PUT issues the label, or answers with the shipment that already has one. */
export async function shippingLabel(api: RemoteApi, { externalOrderId }: OrderRef): Promise<AirbillFile | null> {
  const path = `/sales/${externalOrderId}/shipments`;
  const shipment = await api.read(shipmentShape, 'PUT', path).catch(nullIfRefused);
  const label = shipment && (await api.callIfThere('GET', `${path}/${shipment.id}/label`));
  if (!label) return null;
  return prepareAirbillFile(label.content).catch(() => {
    throw api.refusal('sent a label that is not a PDF or a picture. Print it from its site.');
  });
}
