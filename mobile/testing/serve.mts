import { startTestServer } from '../../server/src/testing';

const { url } = await startTestServer();
process.send?.(url);
process.on('disconnect', () => process.exit());
