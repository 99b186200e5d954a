const { startBackend } = require('../../server/test/backend/startBackend.cjs');

module.exports = async function setUpBackend() {
  globalThis.stopBackend = await startBackend({ hasDemoData: false });
};
