import { pathToFileURL } from 'node:url';
import type { PaymentGateway } from '../adapters/payment-gateway.ts';
import { ConfigurationError } from './environment.ts';

const GATEWAY_METHODS: (keyof PaymentGateway)[] = [
  'tokeniseCard',
  'authorise',
  'capture',
  'voidAuthorisation',
  'refund',
  'getPaymentStatus',
  'verifyCallback',
];

interface GatewayModule {
  createPaymentGateway(variables: NodeJS.ProcessEnv): PaymentGateway | Promise<PaymentGateway>;
}

/** Imports the deployment's acquirer adapter. `modulePath` is absolute or relative to the working directory. */
export async function loadPaymentGateway(modulePath: string): Promise<PaymentGateway> {
  try {
    const { createPaymentGateway } = (await import(pathToFileURL(modulePath).href)) as GatewayModule;
    const gateway = await createPaymentGateway(process.env);
    const missingMethods = GATEWAY_METHODS.filter((name) => typeof gateway[name] !== 'function');
    if (missingMethods.length > 0) throw new Error(`the gateway lacks ${missingMethods.join(', ')}`);
    return gateway;
  } catch (error) {
    throw new ConfigurationError([`PAYMENT_GATEWAY_MODULE cannot be used: ${(error as Error).message}`]);
  }
}
