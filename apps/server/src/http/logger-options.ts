import type { FastifyServerOptions } from 'fastify';
import type { ErrorReporter } from '../adapters/error-reporter.ts';

const ERROR_LEVEL = 50;

/** JSON logs with allowlisted fields. Query strings hold positions and search text, and driver errors quote rows. */
export function createLoggerOptions(
  level: string,
  errorReporter: ErrorReporter | undefined,
): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, url: routeOptions?.url }),
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
    hooks: {
      logMethod(logArguments, writeLog, logLevel) {
        if (errorReporter && logLevel >= ERROR_LEVEL) {
          const summary = String(logArguments.find((argument) => typeof argument === 'string'));
          errorReporter.reportError((logArguments[0] as { err?: unknown }).err ?? new Error(summary), summary);
        }
        writeLog.apply(this, logArguments);
      },
    },
  };
}
