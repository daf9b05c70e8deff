import { FakePaymentGateway } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';

export type GatewayOperation = 'authorise' | 'capture' | 'voidAuthorisation' | 'refund' | 'getPaymentStatus';

/** `lose_request` times out with no effect; `lose_response` takes effect and then times out; `reject` throws. */
export type GatewayOutcome = 'respond' | 'decline' | 'lose_request' | 'lose_response' | 'reject';

/** The fake acquirer, with a record of its calls and a script of outcomes per operation. */
export class ScriptedPaymentGateway extends FakePaymentGateway {
  readonly calls: { operation: GatewayOperation; paymentId: string; amount?: number }[] = [];
  /** Decides the outcome of calls that have no scripted one. */
  chooseOutcome: (operation: GatewayOperation) => GatewayOutcome = () => 'respond';
  /** Runs after a call has taken effect and before it returns. */
  beforeResponse: (operation: GatewayOperation, paymentId: string) => Promise<unknown> | void = () => undefined;
  private readonly outcomesByOperation = new Map<GatewayOperation, GatewayOutcome[]>();

  /** The next calls of `operation` get these outcomes, in order. */
  scriptOutcomes(operation: GatewayOperation, ...outcomes: GatewayOutcome[]) {
    this.outcomesByOperation.set(operation, outcomes);
  }

  /** Returns entries such as `authorise 12000` and `voidAuthorisation`. */
  listCalls(paymentId: string) {
    return this.calls
      .filter((call) => call.paymentId === paymentId)
      .map(({ operation, amount = '' }) => `${operation} ${amount}`.trim());
  }

  override authorise(request) {
    return this.runOperation(
      'authorise',
      request,
      () => super.authorise(request),
      () => super.authorise({ ...request, cardToken: 'declines:' }),
    );
  }

  override capture(request) {
    return this.runOperation(
      'capture',
      request,
      () => super.capture(request),
      async () => {
        await super.voidAuthorisation(request);
        return super.capture(request);
      },
    );
  }

  override voidAuthorisation(request) {
    return this.runOperation('voidAuthorisation', request, () => super.voidAuthorisation(request));
  }

  override refund(request) {
    return this.runOperation(
      'refund',
      request,
      () => super.refund(request),
      () => super.refund({ ...request, amount: Infinity }),
    );
  }

  override getPaymentStatus(request) {
    return this.runOperation('getPaymentStatus', request, () => super.getPaymentStatus(request));
  }

  private async runOperation(
    operation: GatewayOperation,
    { paymentId, amount },
    performOperation,
    declineOperation = performOperation,
  ) {
    this.calls.push({ operation, paymentId, amount });
    const outcome = this.outcomesByOperation.get(operation)?.shift() ?? this.chooseOutcome(operation);
    if (outcome === 'reject') throw new Error(`Scripted failure of ${operation}`);
    if (outcome === 'lose_request') return { status: 'unknown' };
    const result = await (outcome === 'decline' ? declineOperation() : performOperation());
    await this.beforeResponse(operation, paymentId);
    return outcome === 'lose_response' ? { status: 'unknown' } : result;
  }
}
