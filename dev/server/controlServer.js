import cors from '@fastify/cors';
import { HOUR_MS } from '@stoopside/domain/durations';
import { fastify } from 'fastify';

const LOOPBACK_HOST = /^(http:\/\/)?(localhost|127\.0\.0\.1):\d+$/;

/** Serves the fake mailbox, the fake pushes and the movable clock on loopback. */
export async function startControlServer(server, port) {
  const app = fastify();
  // The mailbox holds sign-in codes, so other sites open in the browser must not read it.
  app.register(cors, { origin: LOOPBACK_HOST });
  app.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_HOST.test(request.host)) {
      await reply.code(403).send();
    }
  });

  app.get('/mailbox', async () => server.mailer.emails.toReversed());
  app.get('/codes/:email', async ({ params }) => ({ code: server.getSignInCode(params.email) }));
  app.get('/pushes', async () => server.pushSender.pushes.toReversed());
  app.post('/clock/advance/:hours(^\\d+$)', async ({ params }) => {
    server.clock.advance(Number(params.hours) * HOUR_MS);
    return { now: server.clock.now() };
  });
  app.post('/jobs/:name', async ({ params }) => {
    await server.runScheduledJob(params.name);
    return { ran: params.name };
  });

  await app.listen({ host: '127.0.0.1', port });
  return app;
}
