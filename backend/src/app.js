import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { auditRoutes, recordAuditedRoutes } from './modules/audit/index.js';
import { changeRoutes } from './modules/changes/index.js';
import { contentRoutes } from './modules/content/index.js';
import { documentRoutes } from './modules/documents/index.js';
import { globalPositionRoutes } from './modules/global-position/index.js';
import { homeSupportRoutes } from './modules/home-support/index.js';
import { householdRoutes } from './modules/households/index.js';
import { importRoutes } from './modules/imports/index.js';
import { createFileReader, invoiceRoutes } from './modules/invoices/index.js';
import { limitRoutes } from './modules/limits/index.js';
import { paymentRoutes } from './modules/payments/index.js';
import { personalDataRoutes } from './modules/personal-data/index.js';
import { providerRoutes } from './modules/providers/index.js';
import { refundRoutes } from './modules/refunds/index.js';
import { guardRoutes, sessionRoutes } from './modules/sessions/index.js';
import { tariffRoutes } from './modules/tariff/index.js';
import { notFound, sendProblem } from './shared/errors.js';
import { loggingOptions } from './shared/log.js';
import { openObjectStore } from './shared/objectStore/index.js';
import { collectOpenApi } from './shared/openapi.js';
import { addSafetyHeaders } from './shared/safetyHeaders.js';
import { serviceRoutes } from './shared/serviceRoutes.js';
import { createUploads } from './shared/uploads.js';
import { createValidatorCompiler, toSchemaProblem } from './shared/validation.js';

const MAX_JSON_BYTES = 64 * 1024;
// The time to send a request's body. The largest import has to fit.
const REQUEST_TIMEOUT_MS = 60 * 60_000;

// A smaller reply fits in a packet or two as it is. Requests are never unpacked, and files are sent as they are stored.
// A household's limits cost less to compress on the spot than through a stream.
export const COMPRESSION = {
  threshold: 2048,
  syncThreshold: 64 * 1024,
  zlibOptions: { level: 1 },
  encodings: ['gzip'],
  globalDecompression: false,
};

/** Each is a Fastify plugin, `(app, context)`, mounted under /api. */
const MODULE_ROUTES = [
  serviceRoutes,
  householdRoutes,
  tariffRoutes,
  limitRoutes,
  refundRoutes,
  documentRoutes,
  personalDataRoutes,
  paymentRoutes,
  sessionRoutes,
  auditRoutes,
  importRoutes,
  invoiceRoutes,
  providerRoutes,
  contentRoutes,
  homeSupportRoutes,
  globalPositionRoutes,
  changeRoutes,
];

/**
 * `settings` has `tokenSecret`, `operators` (`[{ name, token }]`), `signIn`, `rateLimits`, `trustProxy` and `demo`,
 * and may have `objectStore`. `extraRoutes` are mounted like the modules'. The caller closes `db`.
 */
export async function buildApp({ db, clock, settings, log, extraRoutes = [] }) {
  const app = Fastify({
    ...loggingOptions(log),
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that reaches a node while it stops is served, not refused.
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: sendProblem,
    schemaErrorFormatter: toSchemaProblem,
  });
  const objectStore = settings.objectStore && (await openObjectStore(settings.objectStore));
  const context = {
    db,
    objectStore,
    clock,
    settings,
    uploads: createUploads(),
    fileReader: createFileReader(),
  };
  app.addHook('onClose', context.fileReader.close);

  app.setValidatorCompiler(createValidatorCompiler());
  app.setErrorHandler(sendProblem);
  addSafetyHeaders(app);

  await app.register(
    async (api) => {
      api.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply));
      await guardRoutes(api, context);
      recordAuditedRoutes(api, context);
      await collectOpenApi(api);
      await api.register(multipart);
      await api.register(compress, COMPRESSION);
      for (const routes of [...MODULE_ROUTES, ...extraRoutes]) await api.register(routes, context);
    },
    { prefix: '/api' },
  );
  return app;
}
