import { createTransport } from 'nodemailer';
import type { Config } from './config';

// Shorter than the app's 15 s request timeout, so that the user sees why no code arrived.
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  // nodemailer takes its options from the URL alone when it is given one.
  const url = new URL(config.SMTP_URL);
  for (const optionName of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(optionName, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href, { from: config.MAIL_FROM });
}
