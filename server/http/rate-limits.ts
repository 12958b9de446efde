import type pg from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { ApiError } from '@/contract/api-error';
import type { Services } from '../services';
import type { ServerSettings } from '../settings';

export function createRateLimiters(pool: pg.Pool, settings: ServerSettings): Services['rateLimiters'] {
  return {
    requestsPerUser: new RateLimiterMemory({ points: settings.REQUESTS_PER_MINUTE, duration: 60 }),
    // Codes cost money, so this limit is shared by all processes.
    codesPerAddress: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: 'codes',
      points: settings.OTP_PER_IP_PER_HOUR,
      duration: 60 * 60,
    }),
  };
}

export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError('too_many_requests', { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) });
  }
}
