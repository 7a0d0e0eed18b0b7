import type { Platform } from '../../platform';
import { addTermsRoutes } from './routes';
import { seedTerms } from './versions';

export { currentTermsVersion, readTermsVersion } from './versions';

export async function startTerms(platform: Platform): Promise<void> {
  await seedTerms(platform);
  addTermsRoutes(platform);
}
