/** Requests on the order of a `createOrder` fixture. */
export function createOrderSteps({ call, send, gateway, runPendingJobs }) {
  const sendStep = (user, { params }, step, body = {}, idempotencyKey) =>
    send(user, `POST /orders/{orderId}/${step}`, { params, body, idempotencyKey });

  return {
    sendStep,
    sendCourierStep: (fixture, ...stepArguments) => sendStep(fixture.courier, fixture, ...stepArguments),
    getOrder: (fixture, user = fixture.customer) => call(user, 'GET /orders/{orderId}', fixture),
    async listGatewayCalls({ order }) {
      await runPendingJobs();
      return gateway.listCalls(order.paymentId);
    },
  };
}
