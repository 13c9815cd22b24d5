import { accountsFeature } from './accounts';
import { analyticsFeature } from './analytics';
import { barcodesFeature } from './barcodes';
import { changesFeature } from './changes';
import { inventoryFeature } from './inventory';
import { notificationsFeature } from './notifications';
import { payoutsFeature } from './payouts';
import type { Feature } from './platform/feature';
import { platformFeature } from './platform/platform-feature';
import { sampleFeature } from './sample';

export const features: readonly Feature[] = [
  platformFeature,
  accountsFeature,
  notificationsFeature,
  inventoryFeature,
  barcodesFeature,
  payoutsFeature,
  analyticsFeature,
  changesFeature,
  sampleFeature(() => features),
];
