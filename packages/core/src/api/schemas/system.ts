import { z } from 'zod';

export const appConfig = z.object({
  stripePublishableKey: z.string(),
  mapStyleUrl: z.string().nullable(),
  supportUrl: z.string(),
  /** True where vehicles and payments are stand-ins, so that the apps offer test cards. */
  simulated: z.boolean(),
});
export type AppConfig = z.input<typeof appConfig>;

/** A card that the apps offer where payments are simulated. */
export interface TestCard {
  id: string;
  brand: string;
  last4: string;
  behaviour:
    | 'works'
    | 'declined_on_save'
    | 'declines_charges'
    | 'always_authenticate'
    | 'authenticate_on_save';
}
