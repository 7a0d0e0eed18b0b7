import { inEveryLanguage, staffRefusal, type Db, type Translated } from '../../platform';
import type { Notifications } from '../notifications';
import { revisePromotion, type CountedPromotion, type Promotion } from './catalogue';

const USE_CODE: Translated<(code: string) => string> = {
  en: (code) => `Enter the code ${code} under Promotions`,
  es: (code) => `Introduce el código ${code} en Promociones`,
  fr: (code) => `Saisissez le code ${code} dans Promotions`,
  it: (code) => `Inserisci il codice ${code} in Promozioni`,
};

/** With `notifications`, riders who agreed get a push, once however often it is published. */
export function publishPromotion(
  tx: Db,
  id: string,
  now: Date,
  notifications?: Notifications,
): Promise<CountedPromotion> {
  return revisePromotion(tx, id, async (promotion) => {
    const publishedAt = promotion.publishedAt ?? now;
    if (!notifications || promotion.notifiedAt) return { publishedAt };
    requireLive(promotion, now);
    const { title, code } = promotion;
    await notifications.broadcast(
      tx,
      inEveryLanguage((language) => ({ title, body: USE_CODE[language](code) })),
    );
    return { publishedAt, notifiedAt: now };
  });
}

function requireLive({ validFrom, validTo }: Promotion, now: Date): void {
  if (validFrom <= now && now < validTo) return;
  const message = 'Riders can be notified only while the code works';
  throw staffRefusal(409, 'promo_not_live', message);
}
