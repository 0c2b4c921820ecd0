const { fork } = require('node:child_process');
const path = require('node:path');

/** Starts a real server in a child process, and passes its URLs to the tests through the environment. */
module.exports = async function startBackend() {
  const backendProcess = fork(path.resolve(__dirname, '../../../server/test/support/app-backend.ts'), { execArgv: [] });
  const { serverUrl, inboxUrl } = await new Promise((resolve, reject) => {
    backendProcess.once('message', resolve);
    backendProcess.once('exit', (exitCode) => reject(new Error(`backend process exited with code ${exitCode}`)));
  });
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_INBOX_URL = inboxUrl;
  globalThis.backendProcess = backendProcess;
};
