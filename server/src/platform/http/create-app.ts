import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MAX_AIRBILL_BYTES, SERVER_TIME_HEADER } from '@ticket-inventory/core';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Clock } from '../context';
import type { Settings } from '../settings';
import { answerFailure } from './answer-failure';
import { serialise } from './json-text';
import { loggerOptions } from './logging';
import { notFound } from './refusals';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 1024 * 1024;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      'script-src': ["'self'", "'wasm-unsafe-eval'"],
      'img-src': ["'self'", 'blob:', 'data:'],
      'connect-src': ["'self'", 'blob:', 'data:'],
      'font-src': ["'self'"],
      'style-src': ["'self'", "'unsafe-inline'"],
      // TLS ends at the operator's proxy, and a phone on the local network has none.
      'upgrade-insecure-requests': null,
    },
  },
});

/** The HTTP server with its limits, headers and error format, and no API routes yet. */
export async function createApp(settings: Settings, now: Clock): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings),
    // A URL can hold a search for a buyer.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    // The database stays open while the server drains, so a call that still arrives is served.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: (_, request, reply) => answerFailure(notFound('address'), request, reply),
  });
  // The routes validate with the contract themselves; Fastify gets the schemas only to describe them.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => serialise);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((request, reply) => answerFailure(notFound('address'), request, reply));
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header(SERVER_TIME_HEADER, now().getTime()).header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  // Many clients name JSON on a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );

  // Long answers are packed for a weak signal. Requests stay plain, so that their size limits hold.
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(rateLimit, { global: false });
  await app.register(multipart, { limits: { files: 1, fileSize: MAX_AIRBILL_BYTES, fields: 10, fieldSize: 4096 } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ticket Inventory Management', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  if (settings.webRoot) await serveWebApp(app, settings.webRoot);
  return app;
}
