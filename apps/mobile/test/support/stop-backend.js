const { once } = require('node:events');

module.exports = async function stopBackend() {
  if (globalThis.backendProcess?.connected) {
    globalThis.backendProcess.disconnect();
    await once(globalThis.backendProcess, 'exit');
  }
};
