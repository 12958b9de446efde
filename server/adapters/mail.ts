import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 15_000;

// Long enough for a burst of messages to share connections, and short enough not to delay a shutdown.
const IDLE_TIMEOUT_MS = 1000;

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
    pool: true,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A message that waited for a connection or was sent again would outlast TIMEOUT_MS.
    maxConnections: Infinity,
    maxRequeues: 0,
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
