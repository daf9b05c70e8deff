import { CONTRACT } from '@superapp/domain/contract/index.ts';
import { expect, test } from 'vitest';
import { createAdminFixtures } from '../support/admin-fixtures.ts';
import { CITY_CENTER, createPlace } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer();
const { call, send, listItems } = await createAdminFixtures(server);
const COURIER_REQUEST = { role: 'courier', vehicle: { class: 'motorcycle', model: 'Honda Cargo', plate: 'BDR 7315' } };
const REASON = { reason: 'Documentos vencidos' };

async function createApplication(body, columns = {}) {
  const user = await server.createUser(columns);
  const { roleRequest } = await server.call(user, 'POST /me/role-request', { body });
  return { user, params: { applicationId: roleRequest.id } };
}

const getOrder = ({ params }) => call('GET /orders/{orderId}', { params });

test('concurrent approvals create one merchant, and the open app of its applicant learns the role', async () => {
  const business = { name: 'Repostería Lucía', category: 'restaurant', address: createPlace(1) };
  const { user, params } = await createApplication({ role: 'merchant_staff', business });
  expect(await listItems('GET /admin/applications', { search: 'REPOSTERIA' })).toMatchObject([
    { applicant: { id: user.id } },
  ]);
  expect(await listItems('GET /admin/applications', { country: 'JM' })).toEqual([]);
  expect(await listItems('GET /admin/workload')).toEqual([
    { country: 'HN', flaggedOrderCount: 0, applicationCount: 1 },
  ]);
  const { messages } = await openSocket(server, user, `users/${user.id}`);

  const responses = await runConcurrently(4, () =>
    send('POST /admin/applications/{applicationId}/approve', { params }),
  );
  expect(countCodes(responses)).toEqual({ ok: 1, already_processed: 3 });
  await expect.poll(() => messages.map(({ data }) => data?.user?.role)).toContain('merchant_staff');
  expect(await listItems('GET /admin/merchants', { search: 'lucia' })).toMatchObject([
    { name: business.name, isOpen: false, balance: 0, payCode: expect.stringMatching(/^\w{6}$/) },
  ]);
  expect(await listItems('GET /admin/audit-entries')).toMatchObject([
    { action: 'merchant_approved', adminName: 'Elena Flores', label: business.name },
  ]);
});

test('a rejected courier sees the reason, applies again and can go online once approved', async () => {
  const { user, params } = await createApplication(COURIER_REQUEST, { phone: '+50498765432' });
  await call('POST /admin/applications/{applicationId}/reject', { params, body: REASON });
  expect(await server.call(user, 'GET /me')).toMatchObject({
    role: 'customer',
    roleRequest: { status: 'rejected', rejectionReason: REASON.reason },
  });

  const { roleRequest } = await server.call(user, 'POST /me/role-request', { body: COURIER_REQUEST });
  await call('POST /admin/applications/{applicationId}/approve', { params: { applicationId: roleRequest.id } });
  await server.call(user, 'PUT /courier/state', { body: { online: true, ...CITY_CENTER } });
  expect(await listItems('GET /admin/couriers', { search: '9876-5432' })).toMatchObject([
    { id: user.id, isOnline: true },
  ]);
});

test('suspending a courier ends access and sockets, and returns their job to dispatch', async () => {
  const job = await server.createOrder({ status: 'courier_assigned' });
  const { courier } = job;
  const params = { courierId: courier.id };
  const { socket } = await openSocket(server, courier, `users/${courier.id}`);
  await call('POST /admin/couriers/{courierId}/suspend', { params, body: REASON });

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  expect(await getOrder(job)).toMatchObject({ status: 'accepted', courierId: null });
  expect(await listItems('GET /admin/couriers', { search: courier.email })).toMatchObject([
    { isSuspended: true, isOnline: false },
  ]);
  await call('POST /admin/couriers/{courierId}/reinstate', { params });
  expect(await listItems('GET /admin/couriers', { search: courier.email })).toMatchObject([{ isSuspended: false }]);
  expect((await server.send(courier, 'GET /me')).code).toBe('unauthenticated');
});

test('a picked-up order is flagged while its courier is suspended', async () => {
  const job = await server.createOrder({ status: 'picked_up' });
  const params = { courierId: job.courier.id };
  await call('POST /admin/couriers/{courierId}/suspend', { params, body: REASON });
  expect(await getOrder(job)).toMatchObject({ status: 'picked_up', attentionReason: 'courier_suspended' });
  await call('POST /admin/couriers/{courierId}/reinstate', { params });
  expect((await getOrder(job)).attentionReason).toBeNull();
});

test('suspending a merchant hides it, ends staff access and cancels only orders that are not ready', async () => {
  const unreadyOrder = await server.createOrder({ status: 'accepted', paymentMethod: 'wallet' });
  const { merchant, customer } = unreadyOrder;
  const readyOrder = await server.createOrder({ status: 'picked_up', merchant });
  const params = { merchantId: merchant.id };
  await call('POST /admin/merchants/{merchantId}/suspend', { params, body: REASON });

  expect(await getOrder(unreadyOrder)).toMatchObject({ status: 'cancelled', cancellationFee: 0, cancelNote: null });
  expect(await server.call(customer, 'GET /wallet')).toMatchObject({ balance: 100_000, held: 0 });
  expect((await getOrder(readyOrder)).status).toBe('picked_up');
  expect((await server.send(merchant.staff, 'GET /merchant')).code).toBe('unauthenticated');
  expect((await server.send(customer, 'GET /merchants/{merchantId}', { params })).code).toBe('merchant_not_found');
  await call('POST /admin/merchants/{merchantId}/reinstate', { params });
  expect((await server.send(customer, 'GET /merchants/{merchantId}', { params })).code).toBe('ok');
  expect(await server.countRows('users', { merchantId: merchant.id, suspended: false })).toBe(1);
});

test('new terms apply to later orders only, and the audit entry has both values', async () => {
  const { merchant } = await server.createOrder({ status: 'delivered', paymentMethod: 'cash' });
  const params = { merchantId: merchant.id };
  const { changes } = await call('PUT /admin/merchants/{merchantId}/terms', {
    params,
    body: { commissionBps: 430, cashbackBps: 0, deliveryRadiusKm: 7.5 },
  });
  expect(changes).toEqual([
    { field: 'commissionBps', description: '15% → 4.3%' },
    { field: 'deliveryRadiusKm', description: '10 km → 7.5 km' },
  ]);
  await server.createOrder({ status: 'delivered', paymentMethod: 'cash', merchant });
  expect((await call('GET /admin/merchants/{merchantId}', { params })).balance).toBe(8500 + 9570);
});

test('staff are added by local phone number or e-mail, and removed', async () => {
  const merchant = await server.createMerchant();
  const params = { merchantId: merchant.id };
  const addStaff = async (body) => (await send('POST /admin/merchants/{merchantId}/staff', { params, body })).code;
  const user = await server.createUser({ phone: '+50499990001' });
  const deletedUser = await server.createUser();
  await server.call(deletedUser, 'DELETE /me');

  expect(await addStaff({ phone: '9999-0001' })).toBe('ok');
  expect(await addStaff({ email: ' Cajero@Example.com' })).toBe('ok');
  expect(await addStaff({ email: (await server.createCourier()).email })).toBe('staff_not_eligible');
  expect(await addStaff({ email: deletedUser.email })).toBe('recipient_deleted');
  expect((await server.call(user, 'GET /merchant')).id).toBe(merchant.id);

  await call('DELETE /admin/merchants/{merchantId}/staff/{userId}', { params: { ...params, userId: user.id } });
  expect((await server.send(user, 'GET /merchant')).code).toBe('forbidden');
  const { staff } = await call('GET /admin/merchants/{merchantId}', { params });
  expect(staff.map(({ email }) => email)).toEqual([merchant.staff.email, 'cajero@example.com']);
});

test('account deletion leaves no personal data in the audit log, which is otherwise immutable', async () => {
  const { user, params } = await createApplication(COURIER_REQUEST, { name: 'Zoraida Quiñónez' });
  await call('POST /admin/applications/{applicationId}/reject', {
    params,
    body: { reason: 'Zoraida no tiene licencia' },
  });
  const order = await server.createOrder({ customer: user, paymentMethod: 'cash' });
  await call('POST /admin/orders/{orderId}/cancel', { params: order.params, body: { reason: 'Zoraida llamó' } });
  expect(await listItems('GET /admin/audit-entries', { search: 'zoraida' })).toHaveLength(2);

  await server.call(user, 'DELETE /me');
  expect(JSON.stringify(await server.db.selectFrom('auditEntries').selectAll().execute())).not.toContain('Zoraida');
  expect(await listItems('GET /admin/audit-entries', { limit: 2 })).toMatchObject([
    { action: 'order_cancelled', label: `#${order.order.number}`, note: null },
    { action: 'courier_rejected', userName: '', note: null },
  ]);
  await expect(server.db.deleteFrom('auditEntries').execute()).rejects.toThrow('append_only');
});

test('every admin write responds with an audit entry', () => {
  const writeRoutes = Object.entries(CONTRACT).filter(
    ([routeKey, { roles }]) => !routeKey.startsWith('GET') && String(roles) === 'admin',
  );
  expect(writeRoutes.length).toBeGreaterThan(20);
  for (const [routeKey, { response }] of writeRoutes) {
    expect(routeKey).toContain(' /admin/');
    expect(response.properties, routeKey).toHaveProperty('adminName');
  }
});
