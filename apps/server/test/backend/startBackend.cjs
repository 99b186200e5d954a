// CommonJS, because Jest's and Playwright's global setups both load it.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts main.ts, publishes its addresses in the environment, and returns the function that stops it. */
exports.startBackend = async function startBackend({ hasDemoData }) {
  const child = fork(path.join(__dirname, 'main.ts'), hasDemoData ? ['--demo-data'] : [], {
    execArgv: ['--import', 'tsx'],
    cwd: path.join(__dirname, '../..'),
  });
  const exit = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exit]);
  if (child.exitCode !== null) throw new Error(`The test backend exited with code ${child.exitCode}`);

  process.env.TEST_BACKEND_URL = addresses.url;
  process.env.TEST_BACKEND_CONTROL_URL = addresses.controlUrl;
  return async function stopBackend() {
    child.kill();
    await exit;
  };
};
