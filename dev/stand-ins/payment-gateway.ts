import COLORS from '@/constants/colors.json';
import { formatVnd } from '@/contract/rules/money';
import { type PaymentRequest, signBody } from '@/server/adapters/payment';
import express, { type Router } from 'express';

interface GatewayOptions {
  secret: string;
  /** The base URL at which a customer's browser reaches this router. */
  publicUrl: string;
  mapReturnUrl?(returnUrl: string): string;
}

function renderCheckoutPage(amountVnd: number): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Test payment</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; font: 16px system-ui;
    background: ${COLORS.page}; color: ${COLORS.main}; text-align: center }
  form { display: grid; gap: 12px; width: 270px; padding: 24px; border-radius: 16px; background: ${COLORS.card} }
  h1, p { margin: 0 }
  button { padding: 14px; border: 0; border-radius: 12px; font: inherit; color: inherit; background: ${COLORS.primary} }
  button[value=failed] { background: ${COLORS.destructive} }
</style>
<form method="post">
  <p>Test payment. No card is charged.</p>
  <h1>${formatVnd(amountVnd)}</h1>
  <button name="status" value="paid">Pay</button>
  <button name="status" value="failed">Decline</button>
</form>
</html>`;
}

/** Stands in for the payment gateway over HTTP, so the production adapter and the signed callback both run. */
export function createPaymentGatewayRouter({ secret, publicUrl, mapReturnUrl }: GatewayOptions): Router {
  const payments = new Map<string, PaymentRequest>();
  const readSignedJson = express.json({
    verify(request, _response, body) {
      if (request.headers['x-signature'] !== signBody(body, secret))
        throw new Error('X-Signature does not match the body');
    },
  });
  const router = express.Router();

  router.post('/payments', readSignedJson, (request, response) => {
    const payment: PaymentRequest = request.body;
    payments.set(payment.reference, payment);
    response.json({ checkoutUrl: `${publicUrl}/checkout/${payment.reference}` });
  });

  router.post('/refunds', readSignedJson, (_request, response) => response.sendStatus(204));

  router.all('/checkout/:reference', express.urlencoded(), async (request, response) => {
    const payment = payments.get(request.params.reference);
    if (!payment) return response.status(404).send('Unknown payment: the stand-in forgets them on restart.');
    const { reference, amountVnd, callbackUrl, returnUrl } = payment;
    if (request.method !== 'POST') return response.send(renderCheckoutPage(amountVnd));

    const body = JSON.stringify({ reference, amountVnd, status: request.body.status });
    const callbackResponse = await fetch(callbackUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Signature': signBody(body, secret) },
      body,
    });
    if (!callbackResponse.ok) throw new Error(`callbackUrl answered with status ${callbackResponse.status}`);
    return response.redirect(303, mapReturnUrl?.(returnUrl) ?? returnUrl);
  });
  return router;
}
