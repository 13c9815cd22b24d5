import {
  type AirbillFileType,
  type AirbillParts,
  airbillProblems,
  orderAllows,
  type OrderDetail,
  type Parsed,
} from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import type { AirbillFile } from '../marketplaces';
import { lockOrder, noted, orderConflict, saveChange } from '../orders';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { airbillFiles, type OrderRow } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { found, refuseProblems } from '../platform/http/refusals';
import { type Entered, handOver, lockToFulfil } from './handover';

export async function createAirbill(
  unit: Unit,
  actor: Actor,
  body: Parsed<'createAirbill', 'body'>,
  file: AirbillFile | undefined,
): Promise<OrderDetail> {
  const order = await lockToFulfil(unit, actor, body.orderId, { method: 'physical', revision: body.revision });
  // After a refusal the file that was attached still counts.
  const fileType = file?.type ?? order.deliveryInput.airbill?.fileType ?? null;
  const entered = enteredAirbill(unit, { ...body, fileType, shippedAt: unit.now.toISOString() });
  if (file) await storeFile(unit.tx, order.id, file);
  return handOver(unit, actor, order, entered);
}

export async function attachAirbillFile(
  unit: Unit,
  actor: Actor,
  id: string,
  file: AirbillFile,
  marketplaceWantsIt: boolean,
): Promise<OrderDetail> {
  const order = await lockOrder(unit.tx, actor.accountId, id);
  const airbill = found(order.deliveryInput.airbill, 'airbill');
  if (airbill.fileType && !orderAllows(order, 'correct') && !orderAllows(order, 'fulfil')) {
    throw orderConflict(unit, order, 'wrong_state', `This order is ${order.state}, so its airbill cannot be replaced.`);
  }
  await storeFile(unit.tx, id, file);
  const entered = enteredAirbill(unit, { ...airbill, fileType: file.type });
  if (orderAllows(order, 'correct') && (marketplaceWantsIt || !airbill.tracking))
    return handOver(unit, actor, order, entered);
  const attached = { ...order, deliveryInput: entered.deliveryInput };
  return saveChange(
    unit,
    airbill.fileType
      ? noted(attached, unit.now, { by: actor.name, action: 'corrected', detail: entered.detail })
      : attached,
  );
}

export function enteredAirbill(
  { secrets }: Unit,
  parts: AirbillParts & { fileType: AirbillFileType | null; shippedAt: string },
): Entered {
  const { fileType, shippedAt } = parts;
  const [carrier, tracking] = [parts.carrier || null, parts.tracking || null];
  refuseProblems(airbillProblems(parts, fileType !== null));
  return {
    deliveryInput: { airbill: { carrier, tracking, fileType, shippedAt } },
    referenceHash: tracking && secrets.hash(tracking),
    detail: [carrier, tracking].filter(Boolean).join(' ') || undefined,
  };
}

export async function storedAirbillFile(db: Db, order: OrderRow): Promise<AirbillFile | null> {
  const type = order.deliveryInput.airbill?.fileType;
  const [stored] = type ? await db.select().from(airbillFiles).where(eq(airbillFiles.orderId, order.id)) : [];
  return type && stored ? { type, content: stored.content } : null;
}

async function storeFile(tx: Db, orderId: string, { content }: AirbillFile): Promise<void> {
  await tx
    .insert(airbillFiles)
    .values({ orderId, content })
    .onConflictDoUpdate({ target: airbillFiles.orderId, set: { content } });
}
