import { defineRefusals } from '../../platform';

export const refuse = defineRefusals({
  pass_not_on_sale: {
    en: 'This pass is not on sale',
    es: 'Este pase no está a la venta',
    fr: 'Ce pass n’est pas en vente',
    it: 'Questo pass non è in vendita',
  },
  price_changed: {
    en: 'This pass has a new price. Check it, then try again',
    es: 'Este pase tiene un precio nuevo. Revísalo y vuelve a intentarlo',
    fr: 'Ce pass a un nouveau prix. Vérifiez-le, puis réessayez',
    it: 'Questo pass ha un nuovo prezzo. Controllalo e riprova',
  },
});
