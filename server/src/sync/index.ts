import type { Feature } from '../platform/feature';
import { startWorkers } from './workers';

export { withdrawFrom } from './withdraw';

export const syncFeature: Feature = { start: startWorkers };
