// Addresses hold ids, coordinates and searches, and an error's message can quote a row. Neither is ever logged.
import { LogController } from 'fastify';
import pino from 'pino';

/** An error's kind and place. */
const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  frames: error?.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
});

/** JSON lines, written in batches to standard output unless a `destination` is given. */
export const createLog = (level, destination = pino.destination({ minLength: 2048, periodicFlush: 500 })) =>
  pino(
    {
      level,
      serializers: { err: describeError },
      hooks: {
        // Given no message, pino would use the error's.
        logMethod(args, write) {
          write.apply(this, args.length === 1 && typeof args[0] === 'object' ? [args[0], 'fault'] : args);
        },
      },
    },
    destination,
  );

/** One line for each request, in place of Fastify's own, which quote the URL. */
class RouteLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  requestCompleted(error, { method, routeOptions }, { log, statusCode, elapsedTime }) {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  }

  headersAlreadySent(error, request) {
    request.log.warn({ route: request.routeOptions.url }, 'reply sent twice');
  }
}

export const loggingOptions = (log) => ({
  loggerInstance: log,
  logController: new RouteLog(),
  // Each line stands alone, so no request needs a logger of its own.
  childLoggerFactory: (parent) => parent,
});
