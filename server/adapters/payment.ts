import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { postJson } from './post-json';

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
  function postSigned(path: string, payload: object): Promise<string> {
    const body = JSON.stringify(payload);
    return postJson(gateway.url + path, body, { 'X-Signature': signBody(body, gateway.secret) });
  }

  return {
    async createPayment(request) {
      return createdPaymentSchema.parse(JSON.parse(await postSigned('/payments', request)));
    },
    async refundPayment(refund) {
      await postSigned('/refunds', refund);
    },
    isSignatureValid(rawBody, signature) {
      const expected = Buffer.from(signBody(rawBody, gateway.secret));
      const received = Buffer.from(signature.toLowerCase());
      return received.length === expected.length && timingSafeEqual(received, expected);
    },
  };
}
