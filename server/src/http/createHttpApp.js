import { MAX_PAYLOAD_BYTES } from '@stoopside/domain/limits';
import { fastify, LogController } from 'fastify';
import helmet from 'helmet';
import { ApiError } from '../errors.js';
import { authorizeToken } from '../modules/auth/access.js';
import { createErrorResponse } from './errorResponse.js';
import { registerRoutes } from './registerRoutes.js';
import { compileSerializer } from './serialization.js';
import { compileValidator } from './validation.js';

// Long enough for the largest upload on a slow connection.
const REQUEST_TIMEOUT_MS = 120_000;

// Built once. @fastify/helmet would build it again for every request.
const setSecurityHeaders = helmet({
  // Link previews on other origins load our photos.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // Pages load only from PUBLIC_URL, which can be http on loopback.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

// A phone's HTTP cache is on disk and outlives a sign-out. Photos and assets replace this header.
function setDefaultHeaders(request, reply, done) {
  reply.header('cache-control', 'no-store');
  setSecurityHeaders(request.raw, reply.raw, done);
}

function sendError(error, request, reply) {
  const { statusCode, body } = createErrorResponse(error, {
    languageTag: request.headers['accept-language'],
    logger: request.log,
  });
  return reply.code(statusCode).send(body);
}

// Logs the route pattern instead of the URL, which can hold tokens, coordinates and search text.
function logResponse(request, reply, done) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
  done();
}

// Many clients send a default content type with an action that has no body.
function dropUnusedContentType({ headers }, reply, done) {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
  done();
}

async function registerApi(api, { context }) {
  api.decorateRequest('viewer', null);
  // Runs before the body is read, so a refusal is quick and does not depend on the body.
  api.addHook('preParsing', async (request) => {
    const { access } = request.routeOptions.config;
    if (access !== 'public') {
      const token = request.headers.authorization?.replace(/^Bearer /i, '');
      request.viewer = await authorizeToken(context, token, {
        access,
        isRead: request.method === 'GET',
      });
    }
  });
  registerRoutes(api, context);
}

export function createHttpApp(context) {
  const app = fastify({
    loggerInstance: context.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.trustProxy,
    bodyLimit: MAX_PAYLOAD_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError(404, 'not_found'), request, reply),
  );
  app.addHook('onRequest', setDefaultHeaders);
  app.addHook('onRequest', dropUnusedContentType);
  app.addHook('onResponse', logResponse);
  // Otherwise a connection whose request finishes during shutdown would idle for the full timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  app.register(registerApi, { context });
  return app;
}
