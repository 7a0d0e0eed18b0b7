/** What to print when a command fails: advice where we have some, and the error's own words otherwise. */
export function explainFailure(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const { code, port, address } = error as { code?: string; port?: number; address?: string };
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is in use by another program. Stop it, or choose another port: --port for the sandbox, PORT and METRICS_PORT for serve.`;
    case 'EADDRNOTAVAIL':
      return `${address} is not an address of this computer.`;
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
      return `The database cannot be reached (${code}). Check DATABASE_URL, and that PostgreSQL is running.`;
    default:
      // A TypeError or the like is a bug, and its stack is what a report needs.
      return error instanceof TypeError || !error.message ? error : error.message;
  }
}
