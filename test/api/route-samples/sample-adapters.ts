/** Gateways that accept everything, so that a sample can use card payment and e-mail. */
export const sampleAdapters = {
  mail: { sendMail: async () => {} },
  payments: {
    createPayment: async ({ reference }) => ({ checkoutUrl: `http://127.0.0.1/checkout/${reference}` }),
    refundPayment: async () => {},
    isSignatureValid: () => true,
  },
};
