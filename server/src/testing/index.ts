export { Client, type RawInput, type Refused } from './client';
export { eventually } from './eventually';
export { PASSWORD, Seller } from './seller';
export { startTestServer, type TestServer } from './test-server';
