const SIGNALS = ['SIGINT', 'SIGTERM'];
/** Under npm, one Ctrl-C arrives twice: from the terminal, and passed on. */
const ECHO_MS = 1000;

/** The first signal lets requests in flight finish. A later one ends the process at once. */
export function closeOnSignal(close: () => Promise<void>): void {
  let firstAtMs: number | undefined;
  const onSignal = (): void => {
    if (firstAtMs === undefined) {
      firstAtMs = performance.now();
      void close().then(() => process.exit(0));
    } else if (performance.now() - firstAtMs > ECHO_MS) process.exit(1);
  };
  for (const signal of SIGNALS) process.on(signal, onSignal);
}
