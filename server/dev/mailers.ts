import type { Mailer, MailMessage } from '../src/mailer';

export const consoleMailer: Mailer = {
  sendMail: async ({ to, subject }) => console.log(`\nMail to ${to}: ${subject}\n`),
};

export interface MemoryMailer extends Mailer {
  messages: MailMessage[];
  getLatestCode(email: string): string | undefined;
}

export function createMemoryMailer(): MemoryMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMail: async (message) => messages.push(message),
    getLatestCode: (email) =>
      messages
        .filter(({ to }) => to === email)
        .flatMap(({ subject }) => subject.match(/^\d{6}/) ?? [])
        .at(-1),
  };
}
