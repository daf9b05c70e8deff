import { ORDER_RELATIONS, ORDER_STATUSES } from '@superapp/domain/enums.ts';
import { isOrderActionAllowed, ORDER_ACTIONS } from '@superapp/domain/order-transitions.ts';
import { requiresConnection } from '@superapp/domain/order-types.ts';
import { expect, test } from 'vitest';

/** Maps each status in which `role` can act to its allowed actions. */
function listActionsByStatus(type, role) {
  const entries = ORDER_STATUSES.map((status) => [
    status,
    ORDER_ACTIONS.filter((action) => isOrderActionAllowed({ type, status }, action, role)).sort(),
  ]);
  return Object.fromEntries(entries.filter(([, actions]) => actions.length > 0));
}

const EXPECTED_ACTIONS_BY_ROLE = {
  customer: {
    payment_pending: ['cancel'],
    placed: ['cancel'],
    accepted: ['cancel'],
    courier_assigned: ['cancel'],
    delivered: ['rate', 'tip'],
  },
  merchant: {
    placed: ['accept', 'reject', 'remove_line'],
    accepted: ['mark_ready', 'remove_line'],
    courier_assigned: ['mark_ready', 'remove_line'],
  },
  courier: {
    accepted: ['assign_courier'],
    courier_assigned: ['arrive', 'pickup', 'release_courier'],
    picked_up: ['arrive', 'deliver', 'fail_delivery', 'record_receipt'],
  },
  admin: {
    payment_pending: ['cancel'],
    placed: ['cancel'],
    accepted: ['assign_courier', 'cancel', 'reissue_code'],
    courier_assigned: ['cancel', 'reissue_code', 'release_courier'],
    picked_up: ['cancel', 'reissue_code'],
  },
};

test.each(ORDER_RELATIONS)('allows the %s of a merchant order exactly the listed actions', (role) => {
  for (const type of ['delivery', 'shop'])
    expect(listActionsByStatus(type, role)).toEqual(EXPECTED_ACTIONS_BY_ROLE[role]);
});

test('never returns a picked-up order to dispatch', () => {
  expect(listActionsByStatus('delivery', 'system').picked_up).toEqual(['cancel', 'deliver']);
});

test.each(['ride', 'errand', 'cash'])('lets a courier take an order of type=%s once it is placed', (type) => {
  const { accepted, ...laterActions } = EXPECTED_ACTIONS_BY_ROLE.courier;
  expect(listActionsByStatus(type, 'courier')).toEqual({ placed: accepted, ...laterActions });
});

test.each([
  ['errand', 'buy', ['pickup']],
  ['errand', 'pay', ['pickup']],
  ['errand', 'send', []],
  ['cash', null, ['deliver']],
  ['delivery', null, []],
])('with type=%s and errandKind=%s, requires a connection for %j', (type, errandKind, expectedSteps) => {
  const steps = ['arrive', 'pickup', 'receipt', 'deliver', 'fail'];
  expect(steps.filter((step) => requiresConnection({ type, errandKind }, step))).toEqual(expectedSteps);
});
