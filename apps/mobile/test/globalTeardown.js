module.exports = async function tearDownBackend() {
  await globalThis.stopBackend();
};
