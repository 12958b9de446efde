import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 15_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpSender(smtp: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url: smtp.url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from: smtp.from, ...message });
    },
  };
}
