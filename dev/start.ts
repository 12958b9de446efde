import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { spawnExpo } from '@/scripts/expo-cli';
import { createPaymentGateway } from '@/server/adapters/payment';
import { createLogger } from '@/server/logger';
import { readSystemClock } from '@/server/open-database';
import { runMain, stopOnSignal } from '@/server/run-main';
import { parseSettings, serverSettingsSchema } from '@/server/settings';
import { startServer } from '@/server/start-server';
import express from 'express';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase, queryServer } from './local-database';
import { loadSampleChain } from './sample/load-sample-chain';
import { TEST_LOGINS } from './sample/people';
import { createOutbox } from './stand-ins/outbox';
import { createPaymentGatewayRouter } from './stand-ins/payment-gateway';

const DATABASE_NAME = process.env.DEV_DATABASE ?? 'senlam_dev';
const API_PORT = Number(process.env.PORT ?? 3000);
const STAND_IN_PORT = API_PORT + 1;
const APP_PORT = Number(process.env.APP_PORT ?? 8081);
const PAYMENT_SECRET = 'senlam-development-payment-secret';

// The outbox shows every sign-in code, so the servers are open to the local network only on request.
const isOpenToPhones = process.argv.includes('--lan');
const host = isOpenToPhones ? '0.0.0.0' : '127.0.0.1';

/** The host name under which a browser, or a phone on the local network, reaches this machine. */
function getPublicHost(): string {
  if (!isOpenToPhones) return 'localhost';
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

/** Loads under another name first, so that an interrupted load is never mistaken for a finished one. */
async function prepareDatabase(): Promise<string> {
  if (process.argv.includes('--reset')) await dropDatabase(DATABASE_NAME);
  if (!(await hasDatabase(DATABASE_NAME))) {
    console.log('Loading the sample chain…');
    const loadingName = `${DATABASE_NAME}_loading`;
    await dropDatabase(loadingName);
    await loadSampleChain(await createDatabase(loadingName));
    await queryServer(`alter database "${loadingName}" rename to "${DATABASE_NAME}"`);
  }
  return getDatabaseUrl(DATABASE_NAME);
}

function printInstructions(): void {
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { phone, name }]) => `  ${phone}  ${role.padEnd(12)}  ${name}`,
  );
  const phoneHint = isOpenToPhones
    ? `enter http://${getPublicHost()}:${APP_PORT} in the development build`
    : 'run npm run dev -- --lan';
  console.log(`
Senlam app:  http://localhost:${APP_PORT}
API:         http://localhost:${API_PORT}
Phone:       ${phoneHint}

Test logins (any other mobile number signs up as a new customer):
${logins.join('\n')}

Sign-in codes appear in this terminal and at http://localhost:${STAND_IN_PORT}
Card orders open a test payment page with Pay and Decline.
`);
}

runMain(async () => {
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: await prepareDatabase(),
    AUTH_SECRET: 'senlam-development-secret',
    PUBLIC_URL: `http://localhost:${API_PORT}`,
    PORT: String(API_PORT),
    HOST: host,
    OTP_PER_IP_PER_HOUR: '1000',
  });

  const { sms, mail, router: outboxRouter } = createOutbox();
  const paymentRouter = createPaymentGatewayRouter({
    secret: PAYMENT_SECRET,
    publicUrl: `http://${getPublicHost()}:${STAND_IN_PORT}`,
    // In development the bundler serves the web app, not the API.
    mapReturnUrl: (url) => url.replace(settings.PUBLIC_URL, `http://${getPublicHost()}:${APP_PORT}`),
  });
  const payments = createPaymentGateway({ url: `http://127.0.0.1:${STAND_IN_PORT}`, secret: PAYMENT_SECRET });
  const standInServer = express().use(outboxRouter, paymentRouter).listen(STAND_IN_PORT, host);
  await once(standInServer, 'listening');
  const server = await startServer({
    settings,
    adapters: { sms, mail, payments },
    clock: readSystemClock,
    logger: createLogger('warn'),
  });

  const expo = spawnExpo(['start', '--port', String(APP_PORT)], {
    cwd: __dirname,
    env: { EXPO_PUBLIC_API_PORT: String(API_PORT) },
  });
  stopOnSignal(async () => void expo.kill());
  printInstructions();

  const [exitCode] = await once(expo, 'exit');
  await server.stop();
  process.exit(exitCode ?? 0);
});
