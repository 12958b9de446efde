import { existsSync } from 'node:fs';
import path from 'node:path';
import { createSmtpSender } from './adapters/mail';
import { createPaymentGateway } from './adapters/payment';
import { createSmsGateway } from './adapters/sms';
import { createLogger } from './logger';
import { readSystemClock } from './open-database';
import { runMain, stopOnSignal } from './run-main';
import type { Adapters } from './services';
import { parseSettings, productionSettingsSchema } from './settings';
import { startServer } from './start-server';

runMain(async () => {
  const settings = parseSettings(productionSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);

  const adapters: Adapters = {
    sms: createSmsGateway({
      url: settings.SMS_GATEWAY_URL,
      token: settings.SMS_GATEWAY_TOKEN,
      bodyTemplate: settings.SMS_GATEWAY_BODY,
    }),
  };
  if (settings.PAYMENT_GATEWAY_URL && settings.PAYMENT_GATEWAY_SECRET) {
    adapters.payments = createPaymentGateway({
      url: settings.PAYMENT_GATEWAY_URL,
      secret: settings.PAYMENT_GATEWAY_SECRET,
    });
  }
  if (settings.SMTP_URL && settings.MAIL_FROM) {
    adapters.mail = createSmtpSender({ url: settings.SMTP_URL, from: settings.MAIL_FROM });
  }

  const webAppDirectory = path.join(__dirname, '../web');
  const server = await startServer({
    settings,
    adapters,
    logger,
    clock: readSystemClock,
    webAppDirectory: existsSync(webAppDirectory) ? webAppDirectory : undefined,
  });
  logger.info({ address: server.httpServer.address() }, 'listening');
  stopOnSignal(server.stop);
});
