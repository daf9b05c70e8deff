/** A `PAYMENT_GATEWAY_MODULE` that forwards each call to a double in the test process, which outlives a killed server. */
export function createPaymentGateway({ REMOTE_GATEWAY_URL }) {
  async function callOperation(operation, request) {
    const response = await fetch(`${REMOTE_GATEWAY_URL}/${operation}`, {
      method: 'POST',
      body: JSON.stringify(request),
    });
    if (!response.ok) throw new Error(`${operation} failed for ${JSON.stringify(request)}`);
    return JSON.parse(await response.text(), (key, value) => (key === 'expiresAt' ? new Date(value) : value));
  }
  const operations = ['tokeniseCard', 'authorise', 'capture', 'voidAuthorisation', 'refund', 'getPaymentStatus'];
  return {
    ...Object.fromEntries(operations.map((operation) => [operation, (request) => callOperation(operation, request)])),
    verifyCallback: () => null,
  };
}
