import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { ORDER_TYPES } from '@superapp/domain/enums.ts';
import { encodeJson } from '@superapp/server/db/database.ts';
import { createSession } from '@superapp/server/modules/auth/sessions.ts';
import { postLedgerTransaction } from '@superapp/server/modules/ledger/post-ledger-transaction.ts';
import { generateAlphanumericCode } from '@superapp/server/random-codes.ts';
import { runTransaction } from '@superapp/server/transaction.ts';
import { randomUUID } from 'node:crypto';
import { CITY_CENTER, createDailyHours, createSquareArea, TARIFFS } from './fixture-values.ts';

/** Factories that write records straight to the database. Each accepts column overrides. */
export function createRecordFixtures({ context, call }) {
  const { db } = context;
  const insertRow = (table, values) => db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

  function createZone({ center = CITY_CENTER, halfSideKm = 50, tariffs = {}, ...columns } = {}) {
    return insertRow('zones', {
      country: 'HN',
      name: 'Tegucigalpa',
      area: encodeJson(createSquareArea(center, halfSideKm)),
      services: [...ORDER_TYPES],
      tariffs: { ...TARIFFS, ...tariffs },
      cashLimits: { step: 10_000, minimum: 20_000, maximum: 200_000, dailyMaximum: 300_000 },
      maxErrandPurchase: 200_000,
      roundingStep: 100,
      roadFactor: 1.5,
      courierShareBps: 8000,
      ...columns,
    });
  }

  /** Returns the user's row with a session `token`. */
  function createToken({ id, role }) {
    return runTransaction(context, (transaction) => createSession(transaction, id, role));
  }

  async function createUser(columns = {}) {
    const user = await insertRow('users', {
      name: 'Ana López',
      email: `${randomUUID()}@example.com`,
      country: 'HN',
      language: 'en',
      ...columns,
    });
    return { ...user, token: await createToken(user) };
  }

  /** A user with a saved card, unless `cardNumber` is null, and a wallet topped up to `walletBalance`. */
  async function createCustomer({ cardNumber = TEST_CARD_NUMBERS.approves, walletBalance = 0, ...columns } = {}) {
    const user = await createUser(columns);
    const card =
      cardNumber && (await call(user, 'POST /cards', { body: { number: cardNumber, expiry: '12/39', cvc: '123' } }));
    if (walletBalance > 0)
      await call(user, 'POST /wallet/topups', { body: { amount: walletBalance, cardId: card.id } });
    return { ...user, cardId: card?.id };
  }

  /** An always-open restaurant with one `staff` user. Each of `items` may name its `section`. */
  async function createMerchant({ items = [{}], hours = createDailyHours('00:00', '00:00'), ...columns } = {}) {
    const merchant = await insertRow('merchants', {
      name: 'Baleadas La Ceiba',
      country: 'HN',
      category: 'restaurant',
      ...CITY_CENTER,
      addressText: 'Barrio El Centro',
      hours: encodeJson(hours),
      status: 'active',
      deliveryRadiusKm: 10,
      commissionBps: 1500,
      payCode: generateAlphanumericCode(6),
      ...columns,
    });
    const merchantId = merchant.id;
    const sectionsByName = new Map();
    const itemRows = [];
    for (const { section = 'Baleadas', optionGroups = [], options = [], ...itemColumns } of items) {
      if (!sectionsByName.has(section))
        sectionsByName.set(
          section,
          await insertRow('sections', { merchantId, name: section, sortIndex: sectionsByName.size }),
        );
      const defaults = {
        merchantId,
        sectionId: sectionsByName.get(section).id,
        name: 'Baleada sencilla',
        price: 10_000,
      };
      itemRows.push(
        await insertRow('items', {
          ...defaults,
          optionGroups: encodeJson(optionGroups),
          options: encodeJson(options),
          ...itemColumns,
        }),
      );
    }
    const staff = await createUser({
      name: 'Marta Reyes',
      role: 'merchant_staff',
      merchantId,
      country: merchant.country,
    });
    return { ...merchant, items: itemRows, staff };
  }

  /** An approved courier who is online at `position` and holds `cashBalance` of the platform's cash. */
  async function createCourier({
    vehicleClass = 'motorcycle',
    position = CITY_CENTER,
    online = true,
    cashBalance = 0,
    ...columns
  } = {}) {
    const courier = await createUser({ name: 'Carlos Mejía', role: 'courier', ...columns });
    const vehicle = {
      class: vehicleClass,
      model: vehicleClass === 'motorcycle' ? 'Yamaha YBR' : 'Toyota Corolla',
      plate: 'BAK 2041',
    };
    await insertRow('courierStates', { courierId: courier.id, country: courier.country, vehicle });
    if (online) await call(courier, 'PUT /courier/state', { body: { online, lat: position.lat, lng: position.lng } });
    await runTransaction(context, (transaction) =>
      postLedgerTransaction(transaction, {
        kind: 'float_issue',
        referenceId: randomUUID(),
        currency: getCountry(courier.country).currency,
        entries: [
          { account: 'courier_cash', ownerId: courier.id, amount: -cashBalance },
          { account: 'bank', amount: cashBalance },
        ],
      }),
    );
    return courier;
  }

  /** Changes columns of one row. Array values are encoded as JSON unless the column is a PostgreSQL array. */
  async function updateRow(table, id, columns) {
    const entries = Object.entries(columns).map(([name, value]) => [
      name,
      Array.isArray(value) && !['services', 'orderTypes'].includes(name) ? encodeJson(value) : value,
    ]);
    await db.updateTable(table).set(Object.fromEntries(entries)).where('id', '=', id).execute();
  }

  async function countRows(table, columns) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where(({ and }) => and(columns))
      .execute();
    return rows.length;
  }

  /** 20% off, once per user. A percent `value` is in basis points. */
  function createPromotion(columns = {}) {
    return insertRow('promotions', {
      country: 'HN',
      code: generateAlphanumericCode(8),
      title: { es: '20% en tu pedido', en: '20% off your order' },
      kind: 'percent',
      value: 2000,
      orderTypes: ['delivery', 'shop', 'ride', 'errand'],
      startsAt: new Date('2020-01-01'),
      endsAt: new Date('2099-01-01'),
      maxUsesPerUser: 1,
      ...columns,
    });
  }

  return {
    createZone,
    createToken,
    createUser,
    createCustomer,
    createMerchant,
    createCourier,
    createPromotion,
    updateRow,
    countRows,
  };
}
