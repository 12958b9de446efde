import { once } from 'node:events';
import express from 'express';
import { SMTPServer } from 'smtp-server';
import { signBody } from '@/server/adapters/payment';

const PAYMENT_SECRET = 'drill-payment-secret';

/** `drop_reply` accepts an HTTP request and closes the connection without answering. SMTP treats it as `fail`. */
export type GatewayBehavior = 'accept' | 'fail' | 'hang' | 'drop_reply';

/** The input and headers of the gateway's callback for a paid card order. */
export function buildPaymentCallback({ checkoutUrl, totalVnd }) {
  const input = { reference: checkoutUrl.split('/').at(-1), status: 'paid', amountVnd: totalVnd };
  return { input, headers: { 'X-Signature': signBody(JSON.stringify(input), PAYMENT_SECRET) } };
}

// A killed server process resets its SMTP connections.
const ignoreConnectionError = () => {};

/** SMS, payment and SMTP stand-ins on free loopback ports. They accept everything until `setBehaviors`. */
export async function startFaultyGateways() {
  let behaviors: GatewayBehavior[] = ['accept'];
  const requestCounts = { sms: 0, payments: 0, refunds: 0, smtp: 0 };
  const faultCounts = { ...requestCounts };
  const refundedVndByReference = new Map<string, number>();

  function takeBehavior(endpoint: string) {
    const behavior = behaviors[requestCounts[endpoint] % behaviors.length];
    requestCounts[endpoint] += 1;
    if (behavior !== 'accept') faultCounts[endpoint] += 1;
    return behavior;
  }

  const app = express().post('/:endpoint', express.json(), ({ params: { endpoint }, body }, response) => {
    const behavior = takeBehavior(endpoint);
    if (behavior === 'hang') return;
    if (behavior === 'fail') return response.sendStatus(503);
    if (endpoint === 'refunds') refundedVndByReference.set(body.reference, body.amountVnd);
    if (behavior === 'drop_reply') return response.destroy();
    response.json(endpoint === 'payments' ? { checkoutUrl: `${httpUrl}/checkout/${body.reference}` } : {});
  });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, finish) {
      const behavior = takeBehavior('smtp');
      stream.resume().on('error', ignoreConnectionError);
      if (behavior === 'hang') return;
      stream.on('end', () => finish(behavior === 'accept' ? null : new Error('Try again later')));
    },
  });
  smtpServer.on('error', ignoreConnectionError);

  const httpListener = app.listen(0, '127.0.0.1');
  const smtpListener = smtpServer.listen(0, '127.0.0.1');
  await Promise.all([once(httpListener, 'listening'), once(smtpListener, 'listening')]);
  const httpUrl = `http://127.0.0.1:${httpListener.address().port}`;

  return {
    environment: {
      SMS_GATEWAY_URL: `${httpUrl}/sms`,
      PAYMENT_GATEWAY_URL: httpUrl,
      PAYMENT_GATEWAY_SECRET: PAYMENT_SECRET,
      SMTP_URL: `smtp://127.0.0.1:${smtpListener.address().port}`,
      MAIL_FROM: 'no-reply@example.com',
    },
    faultCounts,
    refundedVndByReference,
    /** Each endpoint cycles through `cycle`, one behavior per request. */
    setBehaviors: (cycle: GatewayBehavior[]) => void (behaviors = cycle),
    async stop() {
      httpListener.close().closeAllConnections();
      await new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}

export type FaultyGateways = Awaited<ReturnType<typeof startFaultyGateways>>;
