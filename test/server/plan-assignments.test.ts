import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { planAssignments } from '@superapp/server/modules/dispatch/plan-assignments.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

// Points lie on a line, and one unit of longitude takes one minute.
const createPoint = (lng) => ({ lat: 0, lng });
const createOrder = (id, lng, readyMinute = 0) => ({
  id,
  pickup: createPoint(lng),
  dropoff: createPoint(lng),
  readyAtMs: readyMinute * MINUTE_MS,
});
const createCourier = (id, lng, availableMinute = 0) => ({
  id,
  position: createPoint(lng),
  availableAtMs: availableMinute * MINUTE_MS,
});

function planCouriersByOrder(orders, couriers, isEligible = () => true) {
  const estimateTravelMs = (from, to) => Math.abs(from.lng - to.lng) * MINUTE_MS;
  return Object.fromEntries(
    planAssignments({ nowMs: 0, orders, couriers, estimateTravelMs, isEligible }).map(({ orderId, courierId }) => [
      orderId,
      courierId,
    ]),
  );
}

test('minimises the total cost where nearest-first would not', () => {
  expect(
    planCouriersByOrder(
      [createOrder('first', 0), createOrder('second', 5)],
      [createCourier('a', 2), createCourier('b', -3)],
    ),
  ).toEqual({ first: 'b', second: 'a' });
});

test('waits for a courier who is about to finish nearby, but not for a late one', () => {
  const planWithBusyCourier = (availableMinute) =>
    planCouriersByOrder(
      [createOrder('order', 0)],
      [createCourier('idle', 12), createCourier('busy', 1, availableMinute)],
    );
  expect([planWithBusyCourier(2), planWithBusyCourier(20)]).toEqual([{}, { order: 'idle' }]);
});

test('offers a match only when the courier would arrive at most five minutes early', () => {
  const planWithReadyTime = (readyMinute) =>
    planCouriersByOrder([createOrder('order', 0, readyMinute)], [createCourier('a', 3)]);
  expect([planWithReadyTime(8.1), planWithReadyTime(8)]).toEqual([{}, { order: 'a' }]);
});

test('leaves an order unmatched if its only couriers are ineligible or too far', () => {
  expect(
    planCouriersByOrder(
      [createOrder('order', 0)],
      [createCourier('near', 1), createCourier('far', 40)],
      (_order, { id }) => id === 'far',
    ),
  ).toEqual({});
});

test('finds the same total approach as an exhaustive search', () => {
  const findMinimumTotal = ([pickup, ...otherPickups], positions) =>
    pickup === undefined
      ? 0
      : Math.min(
          ...positions.map(
            (position, index) =>
              Math.abs(position - pickup) + findMinimumTotal(otherPickups, positions.toSpliced(index, 1)),
          ),
        );
  fc.assert(
    fc.property(
      fc.array(fc.nat(30), { maxLength: 4 }),
      fc.array(fc.nat(30), { minLength: 4, maxLength: 6 }),
      (pickups, positions) => {
        const plan = planCouriersByOrder(
          pickups.map((lng, index) => createOrder(String(index), lng)),
          positions.map((lng, index) => createCourier(String(index), lng)),
        );
        expect(pickups.reduce((total, lng, index) => total + Math.abs(positions[plan[index]] - lng), 0)).toBe(
          findMinimumTotal(pickups, positions),
        );
      },
    ),
    { seed: 3 },
  );
});

test('gives each order of a large round at one merchant its own eligible courier', () => {
  const orders = Array.from({ length: 400 }, (_, index) => createOrder(`order-${index}`, 0));
  const couriers = [
    ...Array.from({ length: 1500 }, (_, index) => createCourier(`courier-${index}`, index / 100)),
    createCourier('luxury', 30),
  ];
  const plan = planCouriersByOrder(
    orders,
    couriers,
    (order, courier) => (order.id === 'order-7') === (courier.id === 'luxury'),
  );
  expect([new Set(Object.values(plan)).size, plan['order-7']]).toEqual([400, 'luxury']);
});
