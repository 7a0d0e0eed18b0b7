import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 100;

/** Gives a function that takes no new connection and lets requests finish, for up to `graceMs`. */
export function prepareDrain(app: FastifyInstance, graceMs: number): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  // Node would wait for connections that fall idle later, and for those that a browser opens ahead.
  const closeIdle = (): void => {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };

  return async () => {
    const closer = setInterval(closeIdle, IDLE_CHECK_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
    await app.close();
    clearInterval(closer);
    clearTimeout(deadline);
  };
}
