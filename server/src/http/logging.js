import pino from 'pino';
import { pinoHttp } from 'pino-http';

// Database and HTTP errors carry row values and request bodies in further properties.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger(config) {
  return pino({ level: config.logLevel, serializers: { err: serializeError } });
}

/** Logs the route's template, never the URL or headers, which hold tokens and signatures. */
export function createRequestLogger(logger) {
  const describeRequest = (request, response, { responseTime }) => ({
    method: request.method,
    route: request.openapi?.openApiRoute,
    status: response.statusCode,
    teamId: request.member?.teamId,
    durationMs: responseTime,
  });
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined, res: () => undefined, err: serializeError },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields) =>
      describeRequest(request, response, fields),
  });
}
