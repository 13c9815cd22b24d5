import { accountsFeature } from './accounts';
import { notificationsFeature } from './notifications';
import type { Feature } from './platform/feature';
import { platformFeature } from './platform/platform-feature';

export const features: readonly Feature[] = [platformFeature, accountsFeature, notificationsFeature];
