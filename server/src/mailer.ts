import { createTransport } from 'nodemailer';
import type { Language } from '@daily-wisdom/core/languages';
import { codeMail } from './features/sign-in/code-mail';
import type { ServerSettings } from './settings';

export interface Mailer {
  /** Resolves once the relay has accepted the mail. */
  sendCode(email: string, code: string, language: Language): Promise<void>;
}

const RELAY_TIMEOUT_MS = 8000;

export function createMailer(settings: ServerSettings, say: (line: string) => void): Mailer {
  if (!settings.SMTP_URL) {
    return { sendCode: async (email, code) => say(`sign-in code for ${email}: ${code}`) };
  }
  const relay = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: RELAY_TIMEOUT_MS,
    connectionTimeout: RELAY_TIMEOUT_MS,
    greetingTimeout: RELAY_TIMEOUT_MS,
    socketTimeout: RELAY_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code, language) {
      await relay.sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: email },
        ...codeMail(code, language),
      });
    },
  };
}
