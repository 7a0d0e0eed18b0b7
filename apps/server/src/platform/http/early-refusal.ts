import type { OutgoingHttpHeaders } from 'node:http';
import { finished } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';

const LINGER_MS = 30_000;

export function isStillUploading({ raw, headers }: FastifyRequest): boolean {
  return !raw.complete && (Number(headers['content-length']) > 0 || 'transfer-encoding' in headers);
}

/**
 * Sends the whole answer now, and discards the rest of the upload before the connection may close.
 * Closing with bytes unread would reset it, and the client would see that instead of the answer.
 */
export function refuseEarly(request: FastifyRequest, reply: FastifyReply, payload: string): void {
  void reply.header('content-length', Buffer.byteLength(payload)).hijack();
  reply.raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders).write(payload);
  const timer = setTimeout(() => request.raw.destroy(), LINGER_MS).unref();
  finished(request.raw.unpipe().resume(), () => {
    clearTimeout(timer);
    reply.raw.end();
  });
}
