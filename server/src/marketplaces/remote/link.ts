import { MARKETPLACE_NAMES } from '@ticket-inventory/core';
import type { z } from 'zod';
import type { Context } from '../../platform/context';
import type { ConnectionRow } from '../../platform/database/schema';
import { credentialsRefused, type RemoteApi } from './api';
import type { Line } from './exchange';

/** One seller's way to one live marketplace. */
export interface Link {
  context: Context;
  connection: ConnectionRow;
  api: RemoteApi;
}

export function lineTo(context: Context, connection: ConnectionRow, signal?: AbortSignal): Line {
  return { name: MARKETPLACE_NAMES[connection.marketplace], now: context.now, connectionId: connection.id, signal };
}

export function unseal<Shape>(context: Context, line: Line, shape: z.ZodType<Shape>, sealed?: string | null): Shape {
  if (!sealed) throw credentialsRefused(line.name);
  return shape.parse(JSON.parse(context.secrets.open(sealed)));
}
