import type { Logger } from 'pino';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { MailSender } from './adapters/mail';
import type { PaymentProvider } from './adapters/payment';
import type { SmsSender } from './adapters/sms';
import type { Database } from './db/database';
import type { ChangeFeed } from './modules/live/change-feed';
import type { ServerSettings } from './settings';

/** The outside world, which an entry point hands in. Card payment and e-mail are optional. */
export interface Adapters {
  sms: SmsSender;
  payments?: PaymentProvider;
  mail?: MailSender;
}

export interface Services extends Adapters {
  settings: ServerSettings;
  logger: Logger;
  database: Database;
  changeFeed: ChangeFeed;
  rateLimiters: { requestsPerUser: RateLimiterAbstract; codesPerAddress: RateLimiterAbstract };
}
