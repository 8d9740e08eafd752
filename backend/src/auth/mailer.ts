import { setTimeout } from 'node:timers/promises';

import { createTransport } from 'nodemailer';

// The app abandons a request after 15 s, and must receive the delivery error before that.
const SMTP_STEP_TIMEOUT_MS = 5_000;
const DELIVERY_TIMEOUT_MS = 9_000;

export type MailContent = { subject: string; text: string; html: string };

export type Mailer = {
  /** Rejects with an error that is safe to log. */
  sendMail: (recipient: string, content: MailContent) => Promise<void>;
};

type SmtpError = { code?: string; command?: string; responseCode?: number };

/** Omits the original message: it quotes the server's reply, which can echo the e-mail. */
function throwRedactedError({ code, command, responseCode }: SmtpError): never {
  throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
}

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(DELIVERY_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`SMTP delivery exceeded ${DELIVERY_TIMEOUT_MS} ms`);
}

export function createSmtpMailer(settings: { smtpUrl: string; mailFrom: string }): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
  });

  async function sendMail(recipient: string, content: MailContent): Promise<void> {
    const delivery = transport.sendMail({
      ...content,
      from: settings.mailFrom,
      to: { name: '', address: recipient },
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
    await Promise.race([delivery.catch(throwRedactedError), rejectAfterTimeout()]);
  }

  return { sendMail };
}
