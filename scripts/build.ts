// Builds what the package ships, into dist/: the server's bundle and the app's web build.
import { rm } from 'node:fs/promises';
import { bundleServer } from './bundle-server';
import { bundleWeb } from './bundle-web';
import { DIST } from './paths';

await rm(DIST, { recursive: true, force: true });
await Promise.all([bundleServer(DIST), bundleWeb(DIST)]);
