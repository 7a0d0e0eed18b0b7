import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 100;

/** Lets requests in flight finish, for up to `graceMs`, and takes no new connection. */
export async function drain(app: FastifyInstance, graceMs: number): Promise<void> {
  // Node closes only the connections that are idle now, and would wait out the others' keep-alive.
  const closer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
  await app.close();
  clearInterval(closer);
  clearTimeout(deadline);
}
