import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { createSecurityHandler } from './features/auth/authentication.js';
import { FEATURES } from './features/index.js';
import { handleError, HttpError } from './http/errors.js';
import { createRequestLogger } from './http/logging.js';

const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const MAX_JSON_BYTES = 2 * 1024 * 1024;
// A smaller response fits TCP's initial window, so compressing it costs CPU and saves no round trip.
const MIN_COMPRESSED_BYTES = 8 * 1024;

/** Phones would otherwise keep responses in their HTTP cache, which is not encrypted. */
function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** `middleware` runs before the API. `validateResponses` checks responses against the contract. */
export function createApp(context, { middleware = [], validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), helmet(), disableCaching, ...middleware);
  app.use(compression({ level: 1, threshold: MIN_COMPRESSED_BYTES }));
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      ajvFormats: { mode: 'full' },
      fileUploader: false,
      validateRequests: { allowUnknownQueryParameters: true },
      validateResponses,
      validateSecurity: { handlers: { bearerAuth: createSecurityHandler(context) } },
    }),
  );
  for (const feature of FEATURES.filter(({ createRouter }) => createRouter)) {
    app.use(feature.createRouter(context));
  }
  app.use((request) => {
    throw new HttpError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
