import {
  airbillProblems,
  endpoints,
  readTracking,
  transferRefText,
  type Order,
  type TrackingReading,
} from '@ticket-inventory/core';
import type { Draft } from '@/services/drafts';

/** The reference in the field: what was typed, or else the one that the order holds after a refusal. */
export function referenceOf(order: Order, typed: Partial<Draft>): string {
  return typed.transferRef ?? order.fulfilment.transferRef ?? '';
}

export function referenceProblem(reference: string): string | undefined {
  return transferRefText.safeParse(reference).error?.issues[0]?.message;
}

export interface Shipment {
  typed: string;
  reading: TrackingReading;
  /** Empty while the member has chosen another carrier and not named it, undefined while there is none at all. */
  carrier: string | undefined;
  suggested: boolean;
  /** What is sent. */
  body: { carrier: string; tracking: string };
}

export function shipmentOf({ airbill }: Order, draft: Partial<Draft>): Shipment {
  const typed = draft.tracking ?? airbill?.tracking ?? '';
  const reading = readTracking(typed);
  const chosen = draft.carrier ?? airbill?.carrier ?? undefined;
  const carrier = chosen ?? reading.carrier ?? undefined;
  // Another carrier's number may pass one of the known checks by chance, and must then not be cut.
  const tracking = carrier === reading.carrier ? reading.number : typed.replace(/\s/g, '').toUpperCase();
  return { typed, reading, carrier, suggested: carrier !== chosen, body: { carrier: carrier?.trim() ?? '', tracking } };
}

export function shipmentProblems({ body }: Shipment, hasFile: boolean): Record<string, string> {
  const issues = endpoints.correctFulfilment.body.safeParse(body).error?.issues ?? [];
  return {
    ...airbillProblems(body, hasFile),
    ...Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
  };
}
