import { createDatabase } from './db/database.js';
import { createHttpApp } from './http/createHttpApp.js';
import { startJobQueue, startJobWorkers } from './jobs/jobQueue.js';
import { createLogger } from './logger.js';
import { createViewerCache } from './modules/auth/viewerCache.js';
import { updateMediaOrigin } from './modules/media/service.js';
import { startPushOutboxPolling } from './modules/notifications/pushOutbox.js';
import { attachSocketServer, createSocketServer } from './realtime/socketServer.js';

/**
 * Builds the API on a migrated database. `context` is the first argument of every service.
 * Nothing listens and no job runs until `listen` and `startWorkers` are called.
 */
export async function createServer({
  config,
  pool,
  clock,
  mailer,
  pushSender,
  mediaStore,
  logger = createLogger(config.logLevel),
}) {
  const io = createSocketServer(pool, logger);
  const context = {
    config,
    clock,
    mailer,
    pushSender,
    mediaStore,
    logger,
    pool,
    db: createDatabase(pool),
    io,
    viewerCache: createViewerCache(io),
    jobQueue: await startJobQueue(config.databaseUrl, logger),
  };
  const app = createHttpApp(context);
  attachSocketServer(app, context);
  await updateMediaOrigin(context);
  let pushOutboxTimer;

  return {
    app,
    context,
    listen: () => app.listen({ host: config.host, port: config.port }),
    async startWorkers() {
      await startJobWorkers(context);
      pushOutboxTimer = startPushOutboxPolling(context);
    },
    async close() {
      clearInterval(pushOutboxTimer);
      await app.close();
      await context.jobQueue.stop();
    },
  };
}
