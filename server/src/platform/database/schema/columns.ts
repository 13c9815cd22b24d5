import { type Cents, centsOf, moneyText } from '@ticket-inventory/core';
import { customType } from 'drizzle-orm/pg-core';

export const money = customType<{ data: Cents; driverData: string }>({
  dataType: () => 'numeric(14, 2)',
  toDriver: moneyText,
  fromDriver: centsOf,
});

export const instant = customType<{ data: Date; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (at) => at.toISOString(),
  fromDriver: (text) => new Date(text),
});

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (data) => Buffer.from(data.buffer, data.byteOffset, data.byteLength),
});

export const CASCADE = { onDelete: 'cascade' } as const;
export const SET_NULL = { onDelete: 'set null' } as const;
