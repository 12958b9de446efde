import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

const TIMEOUT_MS = 8_000;
const createdPaymentSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) });

export interface PaymentRequest {
  reference: string;
  amountVnd: number;
  returnUrl: string;
  callbackUrl: string;
}

export interface PaymentProvider {
  createPayment(request: PaymentRequest): Promise<{ checkoutUrl: string }>;
  /** Safe to repeat for one `reference`. */
  refundPayment(refund: { reference: string; amountVnd: number }): Promise<void>;
  isSignatureValid(rawBody: Buffer, signature: string): boolean;
}

export function signBody(body: Buffer | string, secret: string): string {
  return createHmac('sha256', secret).update(body).digest('hex');
}

export function createPaymentGateway(gateway: { url: string; secret: string }): PaymentProvider {
  async function postSigned(path: string, payload: object): Promise<Response> {
    const body = JSON.stringify(payload);
    const response = await fetch(gateway.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Signature': signBody(body, gateway.secret) },
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response;
    await response.body?.cancel();
    throw new Error(`payment gateway answered ${path} with status ${response.status}`);
  }

  return {
    async createPayment(request) {
      const response = await postSigned('/payments', request);
      return createdPaymentSchema.parse(await response.json());
    },
    async refundPayment(refund) {
      const response = await postSigned('/refunds', refund);
      await response.body?.cancel();
    },
    isSignatureValid(rawBody, signature) {
      const expected = Buffer.from(signBody(rawBody, gateway.secret));
      const received = Buffer.from(signature.toLowerCase());
      return received.length === expected.length && timingSafeEqual(received, expected);
    },
  };
}
