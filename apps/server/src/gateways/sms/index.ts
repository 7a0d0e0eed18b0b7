export interface SmsSettings {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** A Twilio number or a sender name. */
  from: string;
}

export interface Sms {
  /** `refused` means that Twilio will not text that number. Any other failure throws. */
  send(message: { to: string; text: string }): Promise<'sent' | 'refused'>;
}

const TIMEOUT_MS = 10_000;

export function createSms({ apiUrl, accountSid, authToken, from }: SmsSettings): Sms {
  const url = new URL(`/2010-04-01/Accounts/${accountSid}/Messages.json`, apiUrl);
  const authorization = `Basic ${Buffer.from(`${accountSid}:${authToken}`).toString('base64')}`;
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization },
        body: new URLSearchParams({ To: to, From: from, Body: text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // Twilio advises against acting on its error codes, and its error text quotes the number.
      await response.body?.cancel();
      if (response.ok) return 'sent';
      if (response.status === 400) return 'refused';
      throw new Error(`Twilio answered ${response.status}`);
    },
  };
}
