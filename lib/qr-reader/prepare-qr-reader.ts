/** A phone reads QR codes natively, so there is nothing to load. */
export async function prepareQrReader(): Promise<void> {}
