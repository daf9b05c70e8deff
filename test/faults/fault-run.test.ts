/** Kills two production processes and cuts their connections under load. `--mode full` selects the long run. */
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { expectGatewayToMatchLedger } from '../support/gateway-reconciliation.ts';
import { countCodes, runConcurrently } from '../support/set-up-server.ts';
import { setUpDeployment } from './support/deployment.ts';
import { createWorkload } from './support/mixed-workload.ts';

const { server, startProcess, stopProcess, runCommand } = await setUpDeployment();
const { db } = server;

const IS_FULL_RUN = import.meta.env.MODE === 'full';
const [OPERATION_COUNT, KILL_COUNT] = IS_FULL_RUN ? [2000, 20] : [60, 2];
const TIMEOUT_MS = IS_FULL_RUN ? 1_200_000 : 240_000;
const PROCESS_VARIABLES = { PGAPPNAME: 'fault-run', RATE_LIMIT_PER_MINUTE: '1000000' };

const operations = fc.sample(
  fc.record({
    kind: fc.constantFrom('delivery', 'delivery', 'ride', 'errand', 'topup', 'merchant_payment'),
    paymentMethod: fc.constantFrom('card', 'card', 'wallet', 'cash'),
    isReversed: fc.constantFrom(false, false, false, true),
  }),
  { seed: 6, numRuns: OPERATION_COUNT, unbiased: true },
);

function cutDatabaseConnections() {
  return sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${PROCESS_VARIABLES.PGAPPNAME}`.execute(db);
}

/** The short run does not wait out the real delays after which a pending payment or an abandoned job is retried. */
function makeJobsDue() {
  return sql`
    UPDATE pgboss.job SET start_after = now(), state = 'retry'
    WHERE id IN (SELECT id FROM pgboss.job WHERE state <= 'active' AND created_on < now() - interval '2 seconds' FOR UPDATE SKIP LOCKED)`.execute(
    db,
  );
}

async function hasConverged() {
  if (!IS_FULL_RUN) await makeJobsDue();
  const { rows } = await sql`
    SELECT FROM orders WHERE ended_at IS NULL
    UNION ALL SELECT FROM payments WHERE status IN ('pending', 'authorised')
    UNION ALL SELECT FROM pgboss.job WHERE name <> 'send_notification'`.execute(db);
  return rows.length === 0;
}

test(
  `${OPERATION_COUNT} operations survive ${KILL_COUNT} kills and connection cuts`,
  { timeout: TIMEOUT_MS },
  async () => {
    const instances = await runConcurrently(2, () => startProcess(PROCESS_VARIABLES));
    const customers = await runConcurrently(8, () => server.createCustomer({ walletBalance: 2_000_000 }));
    const couriers = await runConcurrently(IS_FULL_RUN ? 20 : 12, () =>
      server.createCourier({ vehicleClass: 'standard' }),
    );
    const stopController = new AbortController();
    onTestFinished(() => stopController.abort());
    const workload = createWorkload(
      server,
      instances,
      await server.createMerchant({ cashbackBps: 500 }),
      stopController.signal,
    );
    const workers = [workload.runMerchant(), ...couriers.map(workload.runCourier)];

    // In each stage, the connections are cut a third of the way through its operations and a process is killed at two thirds.
    const responses = [];
    const stageSize = OPERATION_COUNT / KILL_COUNT;
    for (let stageIndex = 0; stageIndex < KILL_COUNT; stageIndex += 1) {
      const stageOperations = operations.splice(0, stageSize);
      await Promise.all(
        customers.map(async (customer) => {
          while (stageOperations.length > 0) {
            const operation = stageOperations.pop();
            if (stageOperations.length === Math.floor((2 * stageSize) / 3)) await cutDatabaseConnections();
            else if (stageOperations.length === Math.floor(stageSize / 3))
              expect(await stopProcess(instances[stageIndex % 2])).toBeNull();
            responses.push(await workload.performOperation(customer, operation));
          }
        }),
      );
      instances[stageIndex % 2] = await startProcess(PROCESS_VARIABLES);
    }
    await vi.waitUntil(hasConverged, { timeout: TIMEOUT_MS, interval: 200 });
    stopController.abort();
    await Promise.all(workers);

    const payments = await db.selectFrom('payments').select('id').execute();
    const orders = await db.selectFrom('orders').select(['id', 'status as code']).execute();
    const storedIds = new Set([...payments, ...orders].map(({ id }) => id));
    expect(responses.filter(({ code, body }) => code !== 'payment_declined' && !storedIds.has(body.id))).toEqual([]);
    expect(payments, 'One payment per operation and per initial top-up').toHaveLength(
      OPERATION_COUNT + customers.length,
    );
    expect(countCodes(orders).delivered).toBeGreaterThan(orders.length / 2);
    expect(workload.statistics.retryCount).toBeGreaterThan(0);
    await expectGatewayToMatchLedger(server);
    expect(await runCommand(['verify-ledger'])).toEqual({ exitCode: 0, output: 'All invariants hold.\n' });
    if (IS_FULL_RUN)
      console.log({ ...workload.statistics, responses: countCodes(responses), orders: countCodes(orders) });
  },
);
