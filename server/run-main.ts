/** Runs a command-line entry point. A failure prints its message and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  // npm forwards a terminal's Ctrl-C, so the signal can arrive twice.
  const handleSignal = (): void => {
    if (!isStopping) runMain(stop);
    isStopping = true;
  };
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
