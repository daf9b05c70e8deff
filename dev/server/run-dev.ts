/** `npm run dev`: starts the dev server and Expo, and prints the app's URL once both answer. */
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DEMO_ROLES, getDemoEmail } from './demo/demo-accounts.ts';
import { ensureDatabase, getLocalDatabaseUrl } from './local-database.ts';
import { readAvailablePort } from './ports.ts';

const POLL_INTERVAL_MS = 300;

interface Addresses {
  isLan: boolean;
  listenHost: string;
  serverPort: number;
  appPort: number;
  apiUrl: string;
  appUrl: string;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}

/** Each error's message is one line that says what to do. */
async function checkPrerequisites(): Promise<Addresses> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  const listenHost = isLan ? '0.0.0.0' : '127.0.0.1';
  const publicHost = isLan ? findLanAddress() : 'localhost';
  const serverPort = await readAvailablePort('PORT', listenHost);
  const appPort = await readAvailablePort('APP_PORT', listenHost);
  if (serverPort === appPort) throw new Error(`PORT and APP_PORT are both ${appPort}. Set one to another port.`);
  await ensureDatabase(getLocalDatabaseUrl());
  const [apiUrl, appUrl] = [`http://${publicHost}:${serverPort}`, `http://${publicHost}:${appPort}`];
  return { isLan, listenHost, serverPort, appPort, apiUrl, appUrl };
}

async function fetchWhenListening(port: number, path: string): Promise<string> {
  for (;;) {
    try {
      return await (await fetch(`http://127.0.0.1:${port}${path}`)).text();
    } catch {
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
}

/** Requests the page's script, so that Metro has built it before the URL is printed. */
async function buildWebBundle(appPort: number): Promise<void> {
  const scriptPath = (await fetchWhenListening(appPort, '/')).match(/<script src="(\/[^"]+)"/)?.[1];
  if (scriptPath) await fetchWhenListening(appPort, scriptPath);
}

async function printInstructions({ isLan, serverPort, appPort, apiUrl, appUrl }: Addresses): Promise<void> {
  await Promise.all([fetchWhenListening(serverPort, '/health'), buildWebBundle(appPort)]);
  console.log(`
  App            ${appUrl}
  Phone          ${isLan ? `${appUrl.replace('http', 'exp')} in Expo Go` : 'npm run dev -- --lan'}
  API reference  ${apiUrl}/docs

  Sign in with any phone number or e-mail address: the code appears in the bar above the app.
  Demo accounts (replace hn with sv, gt, ni, do or jm):
${DEMO_ROLES.map((role) => `    ${getDemoEmail(role, 'HN')}`).join('\n')}
  Test card      4242 4242 4242 4242

  Ctrl-C stops everything.
`);
}

async function runProcesses({ isLan, listenHost, serverPort, appPort, apiUrl }: Addresses): Promise<void> {
  const expoEnvironment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
    // Otherwise Metro builds each lazy chunk when a screen first needs it, long after the URL was printed.
    EXPO_NO_METRO_LAZY: '1',
  };
  await concurrently(
    [
      { name: 'server', command: 'tsx main.ts', cwd: import.meta.dirname, env: { HOST: listenHost, PORT: serverPort } },
      {
        name: 'expo',
        command: `expo start --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
        cwd: `${import.meta.dirname}/../mobile`,
        env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  ).result;
}

const addresses = await checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
console.log('Starting the server and building the app. The first build can take a minute.');
void printInstructions(addresses);
// The failed process has already printed its error.
await runProcesses(addresses).catch(() => process.exit(1));
