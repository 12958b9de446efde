import { formatDateTime } from '@/contract/rules/time';
import type { MailSender } from '@/server/adapters/mail';
import type { SmsSender } from '@/server/adapters/sms';
import express, { type Router } from 'express';

const MAX_MESSAGES = 100;

/** Stands in for the SMS gateway and the mail server: messages show in the terminal and on one page. */
export function createOutbox(): { sms: SmsSender; mail: MailSender; router: Router } {
  const messages: string[] = [];

  async function recordMessage(message: string): Promise<void> {
    console.log(message);
    messages.unshift(`${formatDateTime(Date.now())}  ${message}`);
    messages.splice(MAX_MESSAGES);
  }

  const router = express.Router().get('/', (_request, response) => {
    response
      .set('Refresh', '3')
      .type('text')
      .send(['Senlam dev outbox, newest first', ...messages].join('\n\n'));
  });
  return {
    router,
    sms: { sendSms: ({ to, text }) => recordMessage(`SMS to ${to}: ${text}`) },
    mail: { sendMail: ({ to, subject, text }) => recordMessage(`E-mail to ${to}: ${subject}\n${text}`) },
  };
}
