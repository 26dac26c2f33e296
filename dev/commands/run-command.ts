/** Runs until a signal or a failure, then cleans up once and exits. */
export function runCommand(start: () => Promise<unknown>, cleanUp?: () => Promise<void>): void {
  let isExiting = false;

  async function exitProcess(error?: Error): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error.message);
    await cleanUp?.();
    process.exit(error ? 1 : 0);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void exitProcess());
  }
  start().catch(exitProcess);
}
