import Fastify from 'fastify';
import {LIMITS} from '../src/domain/limits.js';
import {accountRoutes, signInRoutes} from './accounts/routes.js';
import {createAuthenticator} from './accounts/sessions.js';
import {createBackups} from './backups/automatic.js';
import {backupRoutes, downloadRoute} from './backups/routes.js';
import {billRoutes} from './bills/routes.js';
import {catalogueRoutes} from './catalogue/routes.js';
import {clockRoutes} from './clocks/routes.js';
import {createClockVotes} from './clocks/votes.js';
import {healthRoute} from './database/health.js';
import {answerError, answerNotFound} from './http/errors.js';
import {acceptJsonBodies} from './http/jsonBodies.js';
import {validatorCompiler} from './http/validation.js';
import {requireAccess} from './pairing/access.js';
import {codeRoutes, joinRoute} from './pairing/routes.js';
import {reportRoutes} from './reports/routes.js';
import {openFeed} from './sync/feed.js';
import {syncRoutes} from './sync/routes.js';
import {trailRoutes} from './trail/routes.js';

/** These see `request.session`, and reach only its outlet. */
const SIGNED_IN_ROUTES = [
  accountRoutes,
  codeRoutes,
  syncRoutes,
  trailRoutes,
  clockRoutes,
  catalogueRoutes,
  billRoutes,
  reportRoutes,
  backupRoutes,
];

async function signedInRoutes(app, {context}) {
  const authenticate = createAuthenticator(context);
  app.decorateRequest('session', null);
  // Before the body is read, so that a stranger's is never parsed.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.session = await authenticate(request.headers.authorization);
    requireAccess(request);
  });
  SIGNED_IN_ROUTES.forEach(routes => app.register(routes, {context}));
}

/**
 * The API on an open, migrated `database`, which stays the caller's to close.
 * `prepare(app)` runs before any route is added, for plugins that wrap them all.
 */
export async function buildApp({
  database,
  clock = Date,
  passwordCost,
  backups = createBackups(database, {}),
  signUp = 'open',
  prepare,
  ...fastifyOptions
}) {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: answerError,
    ...fastifyOptions,
  });
  acceptJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  await prepare?.(app);

  const {db} = database;
  const feed = await openFeed(database, app.log);
  app.addHook('preClose', feed.close);
  const context = {
    db,
    clock,
    clockVotes: createClockVotes(clock, app.log),
    feed,
    log: app.log,
    passwordCost,
    backups,
    signUp,
  };

  app.register(healthRoute, {database});
  app.register(downloadRoute, {context});
  app.register(signInRoutes, {context});
  app.register(joinRoute, {context});
  app.register(signedInRoutes, {context});
  await app.ready();
  return app;
}
