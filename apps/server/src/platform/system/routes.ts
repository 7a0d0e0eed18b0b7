import { sql } from 'drizzle-orm';
import type { Platform } from '../platform';
import { refuse } from '../refusal';
import { openApiDocument } from './openapi';
import { addSupportRoutes, supportOf } from './support';

export function addSystemRoutes(platform: Platform, simulated: boolean): void {
  const { http, db, config, readiness } = platform;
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
  http.route('GET /app-config', async () => {
    const support = await supportOf(platform);
    return {
      stripePublishableKey: config.stripe.publishableKey,
      mapStyleUrl: config.mapStyleUrl,
      supportUrl: `mailto:${support.email}`,
      support,
      simulated,
    };
  });
  addSupportRoutes(platform);
}
