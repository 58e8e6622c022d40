import { createTransport } from 'nodemailer';

/** Plain text only, so that nobody's words can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 20_000 },
    { from },
  );
  return async (mail) => {
    await transport.sendMail(mail);
  };
}

export const terminalMailer: Mailer = async ({ to, subject, text }) => {
  process.stdout.write(`\nMail to ${to}\nSubject: ${subject}\n\n${text}\n\n`);
};
