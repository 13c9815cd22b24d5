import type { Feature } from './platform/feature';
import { platformFeature } from './platform/platform-feature';

export const features: readonly Feature[] = [platformFeature];
