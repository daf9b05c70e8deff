/** A signed-in admin, with `call` and `send` bound to that admin. */
export async function createAdminFixtures(server) {
  const admin = await server.createUser({ role: 'admin', name: 'Elena Flores' });
  const call = (routeKey, input) => server.call(admin, routeKey, input);
  return {
    admin,
    call,
    send: (routeKey, input) => server.send(admin, routeKey, input),
    listItems: async (routeKey, query = {}) => (await call(routeKey, { query: { country: 'HN', ...query } })).items,
  };
}
