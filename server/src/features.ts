import { accountsFeature } from './accounts';
import { analyticsFeature } from './analytics';
import { barcodesFeature } from './barcodes';
import { changesFeature } from './changes';
import { connectionsFeature } from './connections';
import { fulfilmentFeature } from './fulfilment';
import { inventoryFeature } from './inventory';
import { notificationsFeature } from './notifications';
import { ordersFeature } from './orders';
import { payoutsFeature } from './payouts';
import type { Feature } from './platform/feature';
import { platformFeature } from './platform/platform-feature';
import { pricingFeature } from './pricing';
import { sampleFeature } from './sample';
import { simulatorFeature } from './simulator';
import { syncFeature } from './sync';

export const features: readonly Feature[] = [
  platformFeature,
  accountsFeature,
  notificationsFeature,
  inventoryFeature,
  barcodesFeature,
  payoutsFeature,
  analyticsFeature,
  connectionsFeature,
  fulfilmentFeature,
  ordersFeature,
  pricingFeature,
  simulatorFeature,
  syncFeature,
  changesFeature,
  sampleFeature(() => features),
];
