const { controlUrl, fetch } = globalThis.testEnvironment;

function createRemoteMember(path: string[]) {
  async function callMember(...args) {
    const response = await fetch(controlUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ path, args }),
    });
    const { result, message } = JSON.parse(await response.text());
    if (!response.ok) throw new Error(`server.${path.join('.')} failed: ${message}`);
    return result;
  }
  return new Proxy(callMember, { get: (_target, name: string) => createRemoteMember([...path, name]) });
}

/**
 * The functions of `createTestServer`, in the server process. Arguments and results travel as JSON:
 * `await server.createOrder({ status: 'picked_up' })`, `await server.gateway.listCalls(paymentId)`.
 */
export const server = createRemoteMember([]);
