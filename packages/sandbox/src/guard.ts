import { createHash, timingSafeEqual } from 'node:crypto';
import { staffRefusal } from '@scooter/server';
import type { FastifyRequest } from 'fastify';

export const SECRET_COOKIE = 'sandbox-secret';

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

/**
 * Sandbox routes hand out administrator tokens. On a network they need the secret. On loopback the
 * danger is another site's page in the same browser, by a cross-site request or a rebound name.
 */
export function sandboxGuard(
  secret: string | undefined,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const { origin, host, cookie = '' } = request.headers;
    if (origin !== undefined && origin !== `http://${host}`) {
      throw staffRefusal(403, 'forbidden', 'Another site may not call the sandbox');
    }
    if (secret === undefined) {
      if (!isLoopback(request.hostname))
        throw staffRefusal(
          403,
          'forbidden',
          'Open the sandbox at 127.0.0.1, or start it with --host',
        );
      return;
    }
    const given =
      request.headers['x-sandbox-secret'] ??
      (request.query as { secret?: string }).secret ??
      new RegExp(`${SECRET_COOKIE}=([\\w-]+)`).exec(cookie)?.[1];
    if (!timingSafeEqual(digest(String(given)), digest(secret))) {
      throw staffRefusal(
        401,
        'sandbox_secret_needed',
        'Send the secret that the sandbox printed, in the X-Sandbox-Secret header',
      );
    }
  };
}
