import { NO_TRANSFER_REF, type OrderDetail, type Parsed, selectionProblem } from '@ticket-inventory/core';
import { and, eq, inArray } from 'drizzle-orm';
import { lockFor, orderDetailView } from '../orders';
import type { Unit } from '../platform/context';
import { barcodes, type OrderRow } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { invalid } from '../platform/http/refusals';
import { enteredAirbill } from './airbills';
import { type Entered, handOver, lockToFulfil } from './handover';

export async function fulfilOrder(
  unit: Unit,
  actor: Actor,
  id: string,
  body: Parsed<'fulfilOrder', 'body'>,
): Promise<OrderDetail> {
  const order = await lockToFulfil(unit, actor, id, body);
  const entered =
    body.method === 'mobile'
      ? enteredTransfer(unit, body.transferRef)
      : await useBarcodes(unit, order, body.barcodeIds);
  return handOver(unit, actor, order, entered);
}

export async function correctFulfilment(
  unit: Unit,
  actor: Actor,
  id: string,
  body: Parsed<'correctFulfilment', 'body'>,
): Promise<OrderDetail> {
  const order = await lockFor(unit, actor, id, 'correct');
  const { airbill } = order.deliveryInput;
  if (order.method === 'barcode')
    throw invalid({ method: 'Delivered barcodes cannot be corrected. Ask the marketplace to refuse them.' });
  if (!airbill && !body.transferRef) throw invalid({ transferRef: NO_TRANSFER_REF });
  const entered = airbill
    ? enteredAirbill(unit, { ...airbill, ...body })
    : enteredTransfer(unit, body.transferRef ?? '');
  const unchanged =
    entered.referenceHash === order.referenceHash && entered.deliveryInput.airbill?.carrier === airbill?.carrier;
  return unchanged ? orderDetailView(unit.secrets, order) : handOver(unit, actor, order, entered);
}

function enteredTransfer({ secrets }: Unit, transferRef: string): Entered {
  const sealed = secrets.seal(transferRef);
  return {
    deliveryInput: { sealedTransferRef: sealed },
    referenceHash: secrets.hash(transferRef),
    sealedDetail: sealed,
  };
}

async function useBarcodes({ tx }: Unit, order: OrderRow, barcodeIds: string[]): Promise<Entered> {
  const selected = and(eq(barcodes.listingId, order.listingId), inArray(barcodes.id, barcodeIds));
  const { id, seat, status } = barcodes;
  const codes = await tx.select({ id, seat, status }).from(barcodes).where(selected).orderBy(id).for('no key update');
  const problem = selectionProblem(order, barcodeIds, codes);
  if (problem) throw invalid({ barcodeIds: problem });
  await tx.update(barcodes).set({ status: 'delivered', orderId: order.id }).where(selected);
  return { deliveryInput: { barcodeIds }, referenceHash: null };
}
