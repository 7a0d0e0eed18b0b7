import { sql } from 'drizzle-orm';
import type { Platform } from '../platform';
import { refuse } from '../refusal';
import { openApiDocument } from './openapi';

export function addSystemRoutes(
  { http, db, config, readiness }: Platform,
  simulated: boolean,
): void {
  let openApiJson: string | undefined;

  http.route('GET /health', async () => {
    await db.execute(sql`select 1`);
    if (![...readiness].every((isReady) => isReady())) throw refuse.unavailable();
    return { status: 'ok' as const };
  });
  http.route(
    'GET /openapi.json',
    () => (openApiJson ??= JSON.stringify(openApiDocument(config.publicUrl))),
  );
  http.route('GET /app-config', () => ({
    stripePublishableKey: config.stripe.publishableKey,
    mapStyleUrl: config.mapStyleUrl,
    supportUrl: `mailto:${config.supportEmail}`,
    simulated,
  }));
}
