import type { Feature } from '../platform/feature';
import { deleteOldSamples } from './expiry';
import { openSample } from './open-sample';

/** A sample's history is made by calling the other features, so it obeys every rule that they do. */
export function sampleFeature(features: () => readonly Feature[]): Feature {
  return {
    handlers: {
      openSample: ({ commit }) =>
        commit((unit) => openSample(unit, Object.assign({}, ...features().map(({ handlers }) => handlers)))),
    },
    chores: [deleteOldSamples],
  };
}
