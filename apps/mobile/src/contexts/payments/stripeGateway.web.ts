import { palettes } from '@scooter/core';
import type { Stripe } from '@stripe/stripe-js';
// The `pure` entry calls Stripe only once a card is needed, not on every visit.
import { loadStripe } from '@stripe/stripe-js/pure';
import type { CardGateway } from '../../types/payments';
import { i18n } from '../language/i18n';
import { fonts } from '../theme/tokens';

export function createStripeGateway(publishableKey: string): CardGateway {
  async function load(): Promise<Stripe> {
    const stripe = await loadStripe(publishableKey).catch(() => null);
    if (!stripe) throw new Error(i18n.t('wallet.addCard.stripeUnreachable'));
    return stripe;
  }

  return {
    collectCard: async (clientSecret) => showCardForm(await load(), clientSecret),
    async confirmPayment({ clientSecret, paymentMethodToken }) {
      const { error } = await (
        await load()
      ).confirmCardPayment(clientSecret, { payment_method: paymentMethodToken });
      if (error) throw new Error(error.message);
      return true;
    },
  };
}

/** The browser's twin of the payment sheet. It is not modal, so that a bank's frame can take input above it. */
function showCardForm(stripe: Stripe, clientSecret: string): Promise<boolean> {
  const { surface, text, brand, onBrand, danger, line } = palettes.light;
  const buttonStyle = `min-height:48px;border:0;font:16px ${fonts.semiBold};`;
  const sheet = element(
    'div',
    `position:fixed;inset:0;overflow:auto;display:grid;gap:16px;align-content:start;padding:24px;background:${surface}`,
  );
  const fields = element('div', '');
  const refusal = element('p', `color:${danger};font:16px ${fonts.regular}`);
  const save = element(
    'button',
    `${buttonStyle}background:${brand};color:${onBrand}`,
    i18n.t('common.save'),
  );
  const cancel = element(
    'button',
    `${buttonStyle}background:${line};color:${text}`,
    i18n.t('common.cancel'),
  );
  Object.assign(sheet, { role: 'dialog', ariaLabel: i18n.t('wallet.addCard.title') });
  refusal.role = 'alert';
  sheet.append(fields, refusal, save, cancel);
  document.body.append(sheet);

  const elements = stripe.elements({ clientSecret });
  elements.create('payment').mount(fields);
  return new Promise<boolean>((resolve) => {
    cancel.onclick = () => resolve(false);
    save.onclick = async () => {
      save.disabled = true;
      const { error } = await stripe.confirmSetup({ elements, redirect: 'if_required' });
      save.disabled = false;
      if (error) refusal.textContent = error.message ?? '';
      else resolve(true);
    };
  }).finally(() => sheet.remove());
}

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  textContent = '',
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), { textContent });
  created.setAttribute('style', style);
  return created;
}
