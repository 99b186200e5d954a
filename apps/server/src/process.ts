const SHUTDOWN_TIMEOUT_MS = 20_000;

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error && error.message !== '' ? error.message : error);
  process.exit(1);
}

/** Calls `stop` on the first SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => exitWithError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)), SHUTDOWN_TIMEOUT_MS);
    stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
