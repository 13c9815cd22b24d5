import { formatMoney, type Listing } from '@ticket-inventory/core';
import { t } from '@/i18n';
import type { ListingChange, ListingPatch } from '@/services/editQueue';
import { eventTime, marketplaceNames } from '@/utils/listingText';

export type EditedField = keyof ListingPatch;

export function fieldsOf(change: ListingChange): EditedField[] {
  return change.kind === 'edit' ? (Object.keys(change.fields) as EditedField[]) : [];
}

export function describeChange(change: ListingChange): string {
  if (change.kind === 'barcode') return t('edits.change.barcode', { ending: change.codeEnding });
  if (change.kind !== 'edit') return t(`edits.change.${change.kind}`);
  if (change.fields.paused !== undefined) return t(change.fields.paused ? 'edits.change.pause' : 'edits.change.resume');
  const fields = fieldsOf(change).map((field) => t(`stock.field.${field}`));
  return t('edits.change.edit', { fields: fields.join(', ') });
}

/** One of a listing's fields as people read it. */
export function fieldText(listing: Listing, field: EditedField): string {
  switch (field) {
    case 'eventId':
      return `${listing.event.name}, ${eventTime(listing.event)}`;
    case 'split':
      return t(`stock.split.${listing.split}`);
    case 'ticketType':
      return t(`stock.ticketType.${listing.ticketType}`);
    case 'targets':
      return marketplaceNames(listing.targets) || t('stock.none');
    case 'paused':
      return t(listing.paused ? 'stock.state.paused' : 'edits.conflict.notPaused');
    case 'pricingRuleId':
      return t(listing.pricingRuleId ? 'stock.detail.hasRule' : 'stock.detail.noRule');
    case 'costEach':
    case 'price':
    case 'floor':
    case 'ceiling':
      return listing[field] === null ? t('stock.none') : formatMoney(listing[field]);
    default:
      return String(listing[field] ?? '') || t('stock.none');
  }
}
