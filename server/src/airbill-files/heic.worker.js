import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

if (!parentPort) throw new Error('This file runs only as a worker thread.');

// Tells the photo's size first, and decodes its pixels, already upright, only when asked.
const [photo] = await decode.all({ buffer: workerData });
parentPort.postMessage({ width: photo.width, height: photo.height });
await once(parentPort, 'message');
const { data } = await photo.decode();
parentPort.postMessage(data, [data.buffer]);
