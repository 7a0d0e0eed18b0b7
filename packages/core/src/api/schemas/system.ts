import { z } from 'zod';
import { isEmail, isPhoneLike } from '../../account/contact';
import { text } from './common';

const phone = text(30).refine(isPhoneLike);

export const supportContacts = z.object({
  /** Null leaves it to the `SUPPORT_EMAIL` setting. */
  email: text(254).refine(isEmail).nullable(),
  phone: phone.nullable(),
  insurerName: text(100).nullable(),
  insurerPolicy: text(100).nullable(),
  insurerPhone: phone.nullable(),
});
export type SupportContacts = z.input<typeof supportContacts>;

export const appConfig = z.object({
  stripePublishableKey: z.string(),
  mapStyleUrl: z.string().nullable(),
  supportUrl: z.string(),
  /** Missing from an answer that the app kept before an update. */
  support: supportContacts.extend({ email: z.string() }).optional(),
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
