import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import type { Clock } from '@/server/db/database';
import { createLogger } from '@/server/logger';
import type { Adapters } from '@/server/services';
import { parseSettings, serverSettingsSchema } from '@/server/settings';
import { type RunningServer, startApi } from '@/server/start-server';

/** Nothing leaves the process, and every payment confirmation is accepted. */
const SILENT_ADAPTERS: Adapters = {
  sms: { sendSms: async () => {} },
  payments: {
    createPayment: async ({ reference }) => ({ checkoutUrl: `http://localhost/checkout/${reference}` }),
    refundPayment: async () => {},
    isSignatureValid: () => true,
  },
};

/** The real API on a free loopback port, without jobs, gateways or a request limit. */
export async function startIsolatedApi(
  databaseUrl: string,
  clock: Clock,
  webAppDirectory?: string,
): Promise<RunningServer & { url: string }> {
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: randomBytes(16).toString('hex'),
    PUBLIC_URL: 'http://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
    REQUESTS_PER_MINUTE: '1000000',
  });
  const server = await startApi({
    settings,
    clock,
    webAppDirectory,
    adapters: SILENT_ADAPTERS,
    logger: createLogger('warn'),
  });
  return { ...server, url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}` };
}
