import { postJson } from './post-json';

export interface SmsMessage {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(message: SmsMessage): Promise<void>;
}

export function createSmsGateway(gateway: { url: string; token?: string; bodyTemplate: string }): SmsSender {
  return {
    async sendSms(message) {
      // Placeholders stand inside JSON strings, so each value is escaped without its quotes.
      const body = gateway.bodyTemplate.replace(/\{\{(to|text)\}\}/g, (_, field: keyof SmsMessage) =>
        JSON.stringify(message[field]).slice(1, -1),
      );
      await postJson(gateway.url, body, gateway.token ? { Authorization: `Bearer ${gateway.token}` } : {});
    },
  };
}
