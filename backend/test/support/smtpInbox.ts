import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type ReceivedEmail = { recipients: string[]; subject: string; text: string; html: string };

export type SmtpInbox = {
  url: string;
  listEmails: (recipient: string) => ReceivedEmail[];
  /** Returns the code in the latest e-mail to `recipient`. */
  getLatestCode: (recipient: string) => string;
  /** While true, every recipient is refused with a reply that quotes its address. */
  setRejecting: (isRejecting: boolean) => void;
  closeInbox: () => Promise<void>;
};

/** Starts an SMTP server on a free loopback port. */
export async function startSmtpInbox(onEmail?: (recipient: string) => void): Promise<SmtpInbox> {
  const emails: ReceivedEmail[] = [];
  let isRejecting = false;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(isRejecting ? new Error(`Mailbox <${address}> is unavailable`) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        emails.push({ recipients, subject, text, html: html || '' });
        recipients.forEach((recipient) => onEmail?.(recipient));
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  function listEmails(recipient: string): ReceivedEmail[] {
    return emails.filter((email) => email.recipients.includes(recipient));
  }

  function getLatestCode(recipient: string): string {
    const code = listEmails(recipient).at(-1)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${recipient}`);
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    listEmails,
    getLatestCode,
    setRejecting: (value) => {
      isRejecting = value;
    },
    closeInbox: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
