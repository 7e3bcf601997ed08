import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError } from './http/error-handler.js';
import { createNotFoundError } from './http/errors.js';
import { createRequestLogger } from './http/request-logger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // JSON responses are `no-store`, so hashing their bodies would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      // Link previews and other origins embed /files.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // Pages use relative URLs only, and the upgrade would break them on a plain-HTTP network.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins }));
  app.use(compression());
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(handleError);
  return app;
}
