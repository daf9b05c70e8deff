import { once } from 'node:events';
import { createServer } from 'node:net';

const DEFAULT_PORTS = { PORT: 3000, APP_PORT: 8081 };

export class PortUnavailableError extends Error {}

/** Returns the port that the environment variable names. Throws a one-line error if `host` cannot listen on it. */
export async function readAvailablePort(variableName: keyof typeof DEFAULT_PORTS, host: string): Promise<number> {
  const setting = process.env[variableName] || DEFAULT_PORTS[variableName];
  try {
    const server = createServer().listen(Number(setting), host);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new PortUnavailableError(`Port ${setting} ${problem}. Set ${variableName} to a free port.`, { cause: error });
  }
  return Number(setting);
}
