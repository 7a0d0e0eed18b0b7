import type { Mail } from '../../gateways/mail';
import type { Sms } from '../../gateways/sms';
import type { Contact } from '../riders';

export interface Message {
  title: string;
  body: string;
}

/** Sends by email or SMS. `refused` means that the address takes no messages; an outage throws. */
export type Messenger = (to: Contact, message: Message) => Promise<'sent' | 'refused'>;

export function createMessenger(mail: Mail, sms: Sms): Messenger {
  return ({ kind, address: to }, { title, body }) =>
    kind === 'email'
      ? mail.send({ to, subject: title, text: body })
      : sms.send({ to, text: `${title}\n${body}` });
}
