// Bundles the app for both phones, which catches imports that only the web accepts.
import { join } from 'node:path';
import { exportApp } from './expo';
import { CACHE } from './paths';

for (const platform of ['ios', 'android'] as const) {
  await exportApp(platform, join(CACHE, platform));
  console.log(`The ${platform} bundle was built.`);
}
