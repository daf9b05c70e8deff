import { createOsrmRouteEstimator } from '@superapp/server/adapters/osrm-route-estimator.ts';
import { createSmtpEmailSender } from '@superapp/server/adapters/smtp-email-sender.ts';
import { createTwilioSmsSender } from '@superapp/server/adapters/twilio-sms-sender.ts';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CITY_CENTER, createPlace } from '../support/fixture-values.ts';
import { startHttpDouble } from '../support/http-double.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestServer } from '../support/test-server.ts';

async function closeAfterTest(serverPromise) {
  const server = await serverPromise;
  onTestFinished(() => server.close());
  return server;
}

const startScriptedDouble = (...responses) => closeAfterTest(startHttpDouble(() => responses.shift()));

describe('SMTP', () => {
  const sendEmail = ({ url }, options) =>
    createSmtpEmailSender({ url, from: 'Superapp <no-reply@example.com>', requiresTls: false, ...options }).sendEmail({
      to: 'ana@example.com',
      subject: 'Your code',
      text: '123456 is your code.',
    });

  test('authenticates and delivers to one recipient', async () => {
    const smtpServer = await closeAfterTest(startSmtpServer());
    await sendEmail(smtpServer);
    expect(smtpServer.messages).toEqual([
      { to: ['ana@example.com'], source: expect.stringMatching(/Subject: Your code.*123456 is your code/s) },
    ]);
  });

  test.each([451, 550])('rejects a reply of %i without quoting it', async (responseCode) => {
    const onRcptTo = (_address, _session, callback) =>
      callback(Object.assign(new Error('No ana@example.com here'), { responseCode }));
    await expect(sendEmail(await closeAfterTest(startSmtpServer({ onRcptTo })))).rejects.toThrow(
      new Error(`SMTP delivery failed with code=EENVELOPE and responseCode=${responseCode}`),
    );
  });

  test('sends nothing in clear text when TLS is required', async () => {
    const smtpServer = await closeAfterTest(startSmtpServer());
    await expect(sendEmail(smtpServer, { requiresTls: true })).rejects.toThrow('ETLS');
    expect(smtpServer.messages).toEqual([]);
  });

  test('times out on a server that never greets', async () => {
    await expect(
      sendEmail(await closeAfterTest(startSmtpServer({ onConnect: () => undefined })), { timeoutMs: 100 }),
    ).rejects.toThrow('ETIMEDOUT');
  });
});

describe('Twilio', () => {
  const sendSms = ({ url }, options) =>
    createTwilioSmsSender({
      baseUrl: url,
      accountSid: 'AC1',
      authToken: 'secret',
      from: '+15005550006',
      ...options,
    }).sendSms({ to: '+50499990000', text: 'Tu código' });

  test.each([
    ['From', '+15005550006'],
    ['MessagingServiceSid', `MG${'a'.repeat(32)}`],
  ])('posts the documented form with %s and retries a 429', async (senderField, from) => {
    const twilio = await startScriptedDouble([429, { code: 20_429 }], [201, { status: 'queued' }]);
    await sendSms(twilio, { from });
    const [, { url, headers, body }] = twilio.requests;
    expect([url, headers.authorization]).toEqual(['/2010-04-01/Accounts/AC1/Messages.json', 'Basic QUMxOnNlY3JldA==']);
    expect(headers['content-type']).toContain('application/x-www-form-urlencoded');
    expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
      To: '+50499990000',
      Body: 'Tu código',
      [senderField]: from,
      ValidityPeriod: '600',
    });
  });

  test('retries neither a permanent error nor a timeout', async () => {
    const twilio = await startScriptedDouble([400, { code: 21_211, message: 'Invalid +50499990000' }]);
    await expect(sendSms(twilio)).rejects.toThrow(new Error('Twilio responded with status=400 and code=21211'));
    await expect(sendSms(twilio, { timeoutMs: 300 })).rejects.toThrow('timeout');
    expect(twilio.requests.length).toBeLessThanOrEqual(2);
  });
});

describe('OSRM', () => {
  test('supplies the distance and route line of an order with one request, longitude first', async () => {
    const osrm = await startScriptedDouble([
      200,
      {
        code: 'Ok',
        routes: [
          {
            distance: 4999.6,
            duration: 600,
            geometry: {
              coordinates: [
                [-87.2068, 14.0818],
                [-87.2, 14.09],
              ],
            },
          },
        ],
      },
    ]);
    const routeEstimator = createOsrmRouteEstimator({
      baseUrl: osrm.url,
      timeoutMs: 30_000,
      onError: expect.unreachable,
    });
    const { order } = await (
      await closeAfterTest(createTestServer({ adapters: { routeEstimator } }))
    ).createOrder({ type: 'ride' });
    expect(order).toMatchObject({
      distanceKm: 5,
      subtotal: 5000,
      roadFactor: expect.closeTo(2.5),
      route: [CITY_CENTER, { lat: 14.09, lng: -87.2 }],
    });
    expect(osrm.requests).toMatchObject([
      {
        url: expect.stringMatching(
          /^\/route\/v1\/driving\/-87.2068,14.0818;-87.2068,14.09\d+\?.*geometries=geojson&radiuses=500;500$/,
        ),
      },
    ]);
  });

  test.each([
    ['finds no route', [400, { code: 'NoRoute' }], 0],
    ['fails', [500, {}], 1],
    ['times out', undefined, 1],
  ])('falls back to the straight line when OSRM %s', async (_name, response, expectedErrorCount) => {
    const errors = [];
    const { url: baseUrl } = await startScriptedDouble(response, response);
    const estimator = createOsrmRouteEstimator({
      baseUrl,
      timeoutMs: response ? 30_000 : 100,
      onError: (error) => errors.push(error),
    });
    for (const distanceKm of [2, 4]) {
      expect(await estimator.estimateRoute(CITY_CENTER, createPlace(distanceKm), 1.5)).toEqual({
        distanceMeters: distanceKm * 1500,
        roadFactor: 1.5,
        path: null,
      });
    }
    expect(errors).toHaveLength(expectedErrorCount);
  });
});
