import { createTransport } from 'nodemailer';

export interface MailSettings {
  /** Such as `smtps://user:password@mail.example.com`. */
  smtpUrl: string;
  from: string;
}

export interface Mail {
  /** `refused` means that the address will never take mail. Any other failure throws. */
  send(message: { to: string; subject: string; text: string }): Promise<'sent' | 'refused'>;
}

const TIMEOUT_MS = 10_000;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createMail({ smtpUrl, from }: MailSettings): Mail {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: (message) => transport.sendMail(message).then(() => 'sent', explainFailure),
  };
}

/** A mail server's own words quote the address, so only its codes may reach the logs. */
function explainFailure({ code, command, responseCode = 0 }: SmtpError): 'refused' {
  if (command === 'RCPT TO' && responseCode >= 500) return 'refused';
  throw new Error(`The mail server failed: ${code} ${responseCode}`);
}
