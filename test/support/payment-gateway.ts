import { once } from 'node:events';
import express from 'express';
import { createPaymentGatewayRouter } from '@/dev/stand-ins/payment-gateway';
import { createPaymentGateway, signBody } from '@/server/adapters/payment';
import type { TestServer } from './test-server';

const SECRET = 'test-payment-secret';

/** The stand-in gateway on a free port, with the production adapter as `provider`. Set `isDown` to make it answer 503. */
export async function startPaymentGateway() {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const gateway = {
    provider: createPaymentGateway({ url, secret: SECRET }),
    isDown: false,
    /** The bodies of the accepted requests. */
    payments: [],
    refunds: [],
    stop() {
      httpServer.close().closeAllConnections();
    },
  };
  app.use((request, response, next) => {
    if (gateway.isDown) return response.sendStatus(503);
    const bodies = { '/payments': gateway.payments, '/refunds': gateway.refunds }[request.path];
    response.on('finish', () => bodies?.push(request.body));
    return next();
  });
  app.use(createPaymentGatewayRouter({ secret: SECRET, publicUrl: url }));
  return gateway;
}

export function getPaymentReference({ checkoutUrl }) {
  return checkoutUrl.split('/').at(-1);
}

/** Posts the gateway's callback. */
export function sendConfirmation(server: TestServer, confirmation: object, secret = SECRET) {
  const headers = { 'X-Signature': signBody(JSON.stringify(confirmation), secret) };
  return server.anonymous.send('confirmPayment', confirmation, { headers });
}
