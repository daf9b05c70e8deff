import { DevClient } from '@superapp/dev-server/dev-client.ts';
import { dropDatabase } from '@superapp/dev-server/local-database.ts';
import { startDevServer } from '@superapp/dev-server/start-dev-server.ts';
import { findInvariantViolations } from '@superapp/server/modules/ledger/invariants.ts';
import { createAdmin } from '@superapp/server/modules/users/create-admin.ts';
import { deepStrictEqual } from 'node:assert';
import { createOrderFixtures } from './order-fixtures.ts';
import { createRecordFixtures } from './record-fixtures.ts';
import { createTemporaryDatabase } from './template-database.ts';

/** A simulated order takes about three seconds. */
const TICK_INTERVAL_MS = 25;

/** The dev server, with its demo data and a sped-up simulator, on a temporary database. */
export async function startDemoServer({ isSimulatorEnabled, hasDemoData = true }) {
  const databaseUrl = await createTemporaryDatabase(hasDemoData ? undefined : '');
  const options = {
    databaseUrl,
    hasDemoData,
    simulator: { isEnabled: isSimulatorEnabled, tickIntervalMs: TICK_INTERVAL_MS },
  };
  let server = await startDevServer(options);
  const { apiUrl, context } = server;
  const call = (user, routeKey, input?) => new DevClient(apiUrl, user?.token).request(routeKey, input);
  const recordFixtures = createRecordFixtures({ context, call });

  return {
    apiUrl,
    call,
    // The fixtures use the first server's connection pool, so they do not work after `restart`.
    ...recordFixtures,
    ...createOrderFixtures({ context, call, ...recordFixtures }),
    /** Signed out. */
    client: new DevClient(apiUrl),

    createAdmin: (email) => createAdmin(server.context.db, email),

    /** Creates the account if it is new. The result serves as a fixture user, and its `client` is signed in. */
    async signIn(email) {
      const { token, user } = await new DevClient(apiUrl).signIn(email);
      return { ...user, token, user, client: new DevClient(apiUrl, token) };
    },

    /** Returns an array that receives the amount of every later capture request to the gateway. */
    recordCaptures() {
      const amounts = [];
      const { paymentGateway } = server.context;
      const capture = paymentGateway.capture.bind(paymentGateway);
      paymentGateway.capture = (request) => {
        amounts.push(request.amount);
        return capture(request);
      };
      return amounts;
    },

    async restart() {
      await server.close();
      server = await startDevServer({ ...options, port: Number(new URL(apiUrl).port) });
    },

    /** Stops the server and drops its database. Throws if the data violates an invariant. */
    async close() {
      const violations = await findInvariantViolations(server.context.db);
      await server.close();
      await dropDatabase(databaseUrl);
      deepStrictEqual(violations, []);
    },
  };
}
