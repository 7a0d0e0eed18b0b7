import { defineRefusals } from '../../platform';

type PhotoRefusals = ReturnType<typeof defineRefusals<'not_a_photo' | 'too_many_pixels'>>;

export function refuseFor(field: string): PhotoRefusals {
  return defineRefusals({
    not_a_photo: {
      status: 400,
      field,
      en: 'We could not read that photo. Send a JPEG, PNG or WebP',
      es: 'No hemos podido leer la foto. Envía un JPEG, PNG o WebP',
      fr: 'Cette photo est illisible. Envoyez un JPEG, un PNG ou un WebP',
      it: 'Impossibile leggere la foto. Invia un JPEG, PNG o WebP',
    },
    too_many_pixels: {
      status: 413,
      field,
      en: 'That photo is too large. The limit is {megapixels} megapixels',
      es: 'La foto es demasiado grande. El límite es de {megapixels} megapíxeles',
      fr: 'Cette photo est trop grande. La limite est de {megapixels} mégapixels',
      it: 'La foto è troppo grande. Il limite è di {megapixels} megapixel',
    },
  });
}
