import cors from '@fastify/cors';
import { createDiskMediaStore } from '@stoopside/server/adapters/diskMediaStore';
import { readConfig } from '@stoopside/server/config';
import { createServer } from '@stoopside/server/createServer';
import { migrateDatabase } from '@stoopside/server/db/migrate';
import { connectPool } from '@stoopside/server/db/pool';
import { JOBS } from '@stoopside/server/jobs/jobList';
import { flushPushOutbox } from '@stoopside/server/modules/notifications/pushOutbox';
import { publishProfileUpdate } from '@stoopside/server/modules/profiles/service';
import { pino } from 'pino';
import sql from 'sql-template-tag';
import { createFakeMailer } from '../fakes/fakeMailer.js';
import { createFakePushSender } from '../fakes/fakePushSender.js';
import { createMovableClock } from '../fakes/movableClock.js';
import { createInjectClient } from './injectClient.js';

async function runQueuedJobs(context) {
  await flushPushOutbox(context, 'infinity');
  let handledCount = 0;
  for (const job of JOBS) {
    const batch = await context.jobQueue.fetch(job.name, {
      batchSize: 1000,
      ignoreStartAfter: true,
    });
    for (const { id, data } of batch) {
      await job.handle(context, data);
      await context.jobQueue.complete(job.name, id);
    }
    handledCount += batch.length;
  }
  if (handledCount > 0) {
    await runQueuedJobs(context);
  }
}

/** The real server with a fake mailer, a fake push sender and a movable clock. It is not listening yet. */
export async function createDevServer({ databaseUrl, port, logger, ...configOverrides }) {
  const config = {
    ...readConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'Stoopside <hello@example.org>',
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      PORT: String(port),
    }),
    ...configOverrides,
  };
  const pool = await connectPool(config);
  await migrateDatabase(databaseUrl);

  const clock = createMovableClock();
  const mailer = createFakeMailer();
  const pushSender = createFakePushSender();
  const mediaStore = await createDiskMediaStore(config.mediaDirectory);
  const server = await createServer({
    config,
    pool,
    clock,
    mailer,
    pushSender,
    mediaStore,
    logger: logger ?? pino({ level: 'error' }),
  });
  const { context } = server;
  // Plugins load later, at `ready`, so this hook sees every route.
  server.app.decorate('routeList', []);
  server.app.addHook('onRoute', (route) => {
    if (!['HEAD', 'OPTIONS'].includes(route.method)) {
      server.app.routeList.push(route);
    }
  });
  // The browser preview is served from another origin.
  server.app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });

  return {
    ...server,
    url: config.publicUrl,
    db: context.db,
    clock,
    mailer,
    pushSender,
    createApiClient: (token) => createInjectClient(server.app, token),
    getSignInCode: mailer.getLatestCode,

    /** Activates a profile without a vouch. */
    async activateProfile(profileId, { isModerator }) {
      await context.db.execute(sql`
        UPDATE profiles SET status = 'active', is_moderator = ${isModerator} WHERE id = ${profileId}`);
      publishProfileUpdate(context, profileId);
    },

    /** Runs every queued job, delayed ones too, and the jobs that those enqueue. */
    runQueuedJobs: () => runQueuedJobs(context),

    async runScheduledJob(jobName) {
      await JOBS.find(({ name }) => name === jobName).handle(context);
      await runQueuedJobs(context);
    },

    async close() {
      await server.close();
      await pool.end();
    },
  };
}
