const { fork } = require('node:child_process');

/** Runs the real server on an in-memory database for the whole run, so that the stand-in Api restates no rule. */
module.exports = async function startServer() {
  const server = fork(require.resolve('./serve.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (code) => reject(new Error(`The test server exited with code ${code}.`)));
  });
};
