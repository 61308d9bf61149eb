import nodemailer from 'nodemailer';
import { SECOND } from '../../rules/time.js';

// Someone is waiting at the sign-in screen, and nodemailer's own limits run to minutes.
const TIMEOUTS = {
  dnsTimeout: 4 * SECOND,
  connectionTimeout: 4 * SECOND,
  greetingTimeout: 6 * SECOND,
  socketTimeout: 8 * SECOND,
};

/** Sends through the operator's mail server. */
export function smtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport({ url: SMTP_URL, ...TIMEOUTS });
  return { send: ({ to, subject, text }) => transport.sendMail({ from: MAIL_FROM, to, subject, text }) };
}

/** The demo's mailer: one line in the terminal. A sign-in mail's subject holds its code. */
export function printingMailer(output = process.stdout) {
  return {
    async send({ to, subject }) {
      output.write(`Mail to ${to}: ${subject}\n`);
    },
  };
}
