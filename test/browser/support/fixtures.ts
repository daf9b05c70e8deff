import { test as baseTest, expect } from '@playwright/test';
import { startDemoServer } from '../../support/demo-server.ts';
import { GALLERY_DIRECTORY } from './gallery.ts';

const SESSION_STORAGE_KEY = 'superapp.1.session';

const EXTERNAL_URL_PATTERN = /^(http|ws)s?:\/\/(?!127\.0\.0\.1:)/;

/** Appends the context's console errors, uncaught errors and external requests to `problems`. */
function monitorContext(context, problems) {
  function checkRequest(request) {
    if (EXTERNAL_URL_PATTERN.test(request.url())) problems.push(`External request: ${request.url()}`);
  }
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('request', checkRequest);
  context.on('page', (page) => page.on('websocket', checkRequest));
}

function disableWebGl() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (type, options) {
    return type.startsWith('webgl') ? null : getContext.call(this, type, options);
  };
}

export const test = baseTest.extend({
  isSimulatorEnabled: [false, { option: true }],
  /** If false, the server starts on an empty database. */
  hasDemoData: [true, { option: true }],
  /** Matches the console errors that a test provokes. Chromium logs one for each 4xx response. */
  expectedConsoleError: [null, { option: true }],

  /** A dev server with its own copy of the demo data. */
  async server({ isSimulatorEnabled, hasDemoData }, use) {
    const server = await startDemoServer({ isSimulatorEnabled, hasDemoData });
    await use(server);
    await server.close();
  },

  /**
   * `openPage(account?, { path, language, hasWebGl, ...contextOptions })` opens the app in a new context, signed in as
   * `account`: an e-mail address or a fixture user. WebGL is off by default, because drawing maps without a GPU is slow.
   */
  async openPage({ browser, server, expectedConsoleError }, use) {
    const contexts = [];
    const problems = [];

    async function createSession(account, language) {
      const { token } = typeof account === 'string' ? await server.signIn(account) : account;
      return { token, user: await server.call({ token }, 'PATCH /me', { body: { language } }), isCustomerMode: false };
    }

    await use(
      async (
        account,
        { path = '/', language = 'en', hasWebGl = Boolean(GALLERY_DIRECTORY), ...contextOptions } = {},
      ) => {
        const context = await browser.newContext({ baseURL: process.env.TEST_APP_URL, ...contextOptions });
        contexts.push(context);
        monitorContext(context, problems);
        if (!hasWebGl) await context.addInitScript(disableWebGl);
        const storageItems = { 'dev.apiUrl': server.apiUrl };
        if (account) storageItems[SESSION_STORAGE_KEY] = JSON.stringify(await createSession(account, language));
        await context.addInitScript((items) => {
          // A reload keeps what the app has stored since.
          if (location.protocol === 'http:' && sessionStorage.length === 0) Object.assign(sessionStorage, items);
        }, storageItems);
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );

    const unexpectedProblems = problems.filter((problem) => !expectedConsoleError?.test(problem));
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedProblems).toEqual([]);
  },
});
