import type { Feature } from '../platform/feature';
import { openChangeSocket } from './change-socket';

export const changesFeature: Feature = { start: openChangeSocket };
